import type { Feature } from '../core';

export const npk: Feature = {};
