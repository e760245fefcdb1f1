import type { Feature } from '../core';

export const privacy: Feature = {};
