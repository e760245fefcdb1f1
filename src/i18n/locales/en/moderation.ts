import type { English } from '../../types';

export const moderation: English<'moderation'> = {};
