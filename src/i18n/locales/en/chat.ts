import type { English } from '../../types';

export const chat: English<'chat'> = {};
