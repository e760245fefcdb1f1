import type { Feature } from '../core';

export const moderation: Feature = {};
