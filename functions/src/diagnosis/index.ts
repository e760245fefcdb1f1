import type { Feature } from '../core';

export const diagnosis: Feature = {};
