export const INK = {
  deep: '#14532D',
  leaf: '#2F8A46',
  fresh: '#63B24F',
  young: '#A6D36A',
  mist: '#DDEFD0',
  gold: '#F2BC3D',
  straw: '#F8DE95',
  bark: '#7A4E2D',
  soil: '#A9754A',
  water: '#56B1D6',
  river: '#2E86B5',
  sky: '#D3ECF5',
  dawn: '#FDEBC8',
  red: '#D43D2F',
  paper: '#FFFDF6',
};

export const shape = (outline: string, fill: string): string =>
  `<path d="${outline}" fill="${fill}"/>`;

export const line = (course: string, stroke: string, width: number): string =>
  `<path d="${course}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const oval = (x: number, y: number, rx: number, fill: string, ry = rx): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const box = ([x, y, width, height]: number[], fill: string, corner = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const put = (x: number, y: number, drawing: string, scale = 1, turn = 0): string =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${drawing}</g>`;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Keep the subject in the middle square, which is all that a thumbnail shows. */
export const scene = (ground: string, ...layers: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="450">${box([0, 0, 800, 450], ground)}${layers.join('')}</svg>`;

export const sun = (x: number, y: number): string =>
  oval(x, y, 66, INK.straw) + oval(x, y, 46, INK.gold);

export const CLOUD =
  box([-70, 0, 150, 36], 'white', 18) +
  oval(-14, 2, 32, 'white') +
  oval(30, 6, 24, 'white');

export const leaf = (fill: string): string =>
  shape('M0 0Q60-48 160 0Q60 48 0 0z', fill) + line('M6 0H130', '#FFFFFF55', 3);

export const tuft = (fill: string): string =>
  times(5, blade =>
    put(0, 0, shape('M-4 0Q-9-55 0-100Q9-55 4 0z', fill), 1, blade * 15 - 30),
  );

export const tufts = (y: number, scale: number, fill: string): string =>
  times(Math.ceil(11 / scale), step => put(step * 84 * scale, y, tuft(fill), scale));

export const PALM =
  line('M0 0Q14-70 4-140', INK.bark, 10) +
  times(7, frond =>
    put(4, -140, shape('M0 0Q40-28 84 8Q40 0 0 0z', INK.deep), 1, 20 - frond * 38),
  );

export const treeLine = (y: number): string =>
  times(12, step => oval(step * 74, y, 52, '#7DB88A', 26 + (step % 3) * 11));

export const ripples = (y: number): string =>
  times(7, step =>
    line(`M${step * 120 + 10} ${y + (step % 3) * 26}q14-10 28 0t28 0`, '#FFFFFF88', 5),
  );

export const FARMER =
  line('M-12 0V-64M14 0V-64', '#2B3440', 20) +
  box([-29, -138, 60, 86], INK.bark, 22) +
  line('M-22-120L-42-76M24-120L46-80', INK.bark, 16) +
  oval(1, -150, 19, '#E7B183') +
  shape('M-52-150L1-196L54-150Q1-140-52-150z', INK.straw) +
  shape('M1-196L54-150Q36-146 18-145z', INK.gold);

export const halo = (fill: string): string => oval(400, 225, 205, fill);

/** Leaves that reach in from both sides of a close-up. */
export const FOLIAGE = times(
  4,
  step =>
    put(-30, 90 + step * 110, leaf('#63B24F55'), 1.2, step * 9 - 40) +
    put(830, 90 + step * 110, leaf('#63B24F55'), 1.2, 220 - step * 9),
);
