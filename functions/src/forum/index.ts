import type { Feature } from '../core';

export const forum: Feature = {};
