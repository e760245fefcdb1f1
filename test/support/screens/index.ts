export { findSamples } from './findSamples';
export { followLink, tapThrough } from './moves';
export { SCREEN_TABLE, screenNamed, tapsFromHome, VIEWERS } from './table';

export type { Samples } from './findSamples';
export type { Screen, Viewer } from './table';
export type { Target } from './targets';
