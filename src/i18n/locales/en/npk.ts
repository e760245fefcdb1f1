import type { English } from '../../types';

export const npk: English<'npk'> = {};
