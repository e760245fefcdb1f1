import type { English } from '../../types';

export const forum: English<'forum'> = {};
