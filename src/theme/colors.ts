const paddy = {
  100: '#E2EEE7',
  300: '#9CC9AE',
  400: '#1F7744',
  500: '#1A6B3C',
  700: '#0A4B25',
};
const straw = { 100: '#F4F1EB', 200: '#E8E4DB', 300: '#DCD7CB' };
const slate = {
  0: '#FFFFFF',
  500: '#85878A',
  600: '#626465',
  700: '#57595A',
  900: '#1F2223',
};
const river = { 100: '#E1EFFA', 300: '#A3CBEA', 500: '#1B72B4', 700: '#0D4E7E' };
const turmeric = { 100: '#FFF0DB', 300: '#F3C58C', 500: '#C96A0A', 700: '#8A4500' };
const chili = { 100: '#FCE5E3', 300: '#F3B7B3', 500: '#CC2B21', 700: '#A41B12' };

/** Components see these roles, never the ramps. */
export const colors = {
  brand: paddy[500],
  brandDeep: paddy[700],
  brandBright: paddy[400],
  brandPale: paddy[100],

  page: straw[100],
  card: slate[0],
  /** Disabled controls, tracks and photo placeholders. */
  sunken: straw[200],
  skeleton: straw[300],
  line: straw[200],
  lineStrong: straw[300],
  /** The edge that marks a control. */
  outline: slate[500],
  /** Behind a camera, a photo viewer or a toast. */
  night: slate[900],
  /** The sun and lightning in a drawing of the sky. Never text. */
  sun: '#FFC53D',
  clear: 'transparent',
  scrim: 'rgba(15, 24, 18, 0.55)',

  ink: slate[900],
  inkSoft: slate[700],
  inkFaint: slate[600],
  onBrand: slate[0],
  onBrandSoft: paddy[100],

  green: paddy[700],
  blue: river[700],
  amber: turmeric[700],
  red: chili[700],
  grey: slate[700],
} as const;

export type ColorRole = keyof typeof colors;

/** Each tone is also the colour role of its dark step, so `<Text color={tone}>` works. */
export type Tone = 'green' | 'blue' | 'amber' | 'red' | 'grey';

type ToneSteps = { pale: string; soft: string; solid: string; dark: string };

function stepsOf(ramp: typeof river): ToneSteps {
  return { pale: ramp[100], soft: ramp[300], solid: ramp[500], dark: ramp[700] };
}

/** Green informs, blue asks for an action, amber warns, red is danger, grey is over. */
export const tones: Record<Tone, ToneSteps> = {
  green: stepsOf(paddy),
  blue: stepsOf(river),
  amber: stepsOf(turmeric),
  red: stepsOf(chili),
  grey: { pale: straw[200], soft: straw[300], solid: slate[500], dark: slate[700] },
};
