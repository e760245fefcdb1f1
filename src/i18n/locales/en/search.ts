import type { English } from '../../types';

export const search: English<'search'> = {};
