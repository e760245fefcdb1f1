import type { English } from '../../types';

export const trace: English<'trace'> = {};
