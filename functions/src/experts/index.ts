import type { Feature } from '../core';

export const experts: Feature = {};
