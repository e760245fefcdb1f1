import type { Feature } from '../core';

export const prices: Feature = {};
