import type { English } from '../../types';

export const market: English<'market'> = {};
