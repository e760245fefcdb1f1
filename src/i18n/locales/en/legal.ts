import type { English } from '../../types';

export const legal: English<'legal'> = {};
