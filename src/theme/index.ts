export { colors, tones } from './colors';
export type { ColorRole, Tone } from './colors';
export { radius, shadow, size, space } from './measures';
export { FONT_SCALE_CAP, fonts, typeScale } from './typography';
export type { TypeVariant } from './typography';
