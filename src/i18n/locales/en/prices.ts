import type { English } from '../../types';

export const prices: English<'prices'> = {};
