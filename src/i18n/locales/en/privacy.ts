import type { English } from '../../types';

export const privacy: English<'privacy'> = {};
