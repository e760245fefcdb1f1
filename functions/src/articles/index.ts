import type { Feature } from '../core';

export const articles: Feature = {};
