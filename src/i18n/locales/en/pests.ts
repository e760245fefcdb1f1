import type { English } from '../../types';

export const pests: English<'pests'> = {};
