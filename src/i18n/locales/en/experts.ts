import type { English } from '../../types';

export const experts: English<'experts'> = {};
