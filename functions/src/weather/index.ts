import type { Feature } from '../core';

export const weather: Feature = {};
