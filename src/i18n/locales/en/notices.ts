import type { English } from '../../types';

export const notices: English<'notices'> = {};
