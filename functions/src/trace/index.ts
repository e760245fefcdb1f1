import type { Feature } from '../core';

export const trace: Feature = {};
