import type { Feature } from '../core';

export const search: Feature = {};
