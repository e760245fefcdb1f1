import type { Feature } from '../core';

export const chat: Feature = {};
