import type { Feature } from '../core';

export const market: Feature = {};
