import type { Random } from '../random';

export type Picture =
  'spottedLeaves' | 'yellowLeaves' | 'ripeField' | 'cherries' | 'mangoes';

const several = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

function blades(random: Random, count: number, fills: string[], top: number): string {
  return several(count, () => {
    const x = random.between(-40, 840);
    const tip = `${x + random.between(-110, 110)} ${random.between(top, top + 170)}`;
    return `<path d="M${x} 620Q${x - 14} 380 ${tip}Q${x + 30} 380 ${x + 24} 620" fill="${random.pick(fills)}"/>`;
  });
}

function ovals(
  random: Random,
  count: number,
  fills: string[],
  [rx, ry]: number[],
): string {
  return several(count, () => {
    const place = `${random.between(0, 800)} ${random.between(0, 600)}`;
    return `<ellipse rx="${rx}" ry="${ry}" fill="${random.pick(fills)}" transform="translate(${place}) rotate(${random.between(-50, 50)})"/>`;
  });
}

const GREENS = ['#2f6b2a', '#3f8433', '#559c3c', '#6db04a'];
const ground = (fill: string): string =>
  `<rect width="800" height="600" fill="${fill}"/>`;
const paddy = (random: Random): string =>
  ground('#27491f') + blades(random, 130, GREENS, -120);
const canopy = (random: Random): string =>
  ground('#1f3d1c') + ovals(random, 110, GREENS, [34, 105]);

const SCENES: Record<Picture, (random: Random) => string> = {
  spottedLeaves: random =>
    paddy(random) +
    '<path d="M310 620Q300 200 420 -120Q510 200 480 620" fill="#8cc757"/>' +
    several(5, index => {
      const start = `${random.between(360, 440)} ${50 + index * 105}`;
      return `<path d="M${start}q30 45 0 90q-30 -45 0 -90" fill="#d9d4c0" stroke="#7a4420" stroke-width="8"/>`;
    }),
  yellowLeaves: random =>
    paddy(random) + blades(random, 45, ['#d8c23f', '#c9a22e', '#b5b842'], -40),
  ripeField: random =>
    ground('#bfe0f2') +
    several(
      16,
      index =>
        `<circle cx="${index * 54}" cy="235" r="${random.between(30, 62)}" fill="${random.pick(GREENS)}"/>`,
    ) +
    '<rect y="235" width="800" height="365" fill="#d9b23c"/>' +
    blades(random, 220, ['#e8c650', '#c99a28', '#a9a838', '#f0d56e'], 250),
  cherries: random =>
    canopy(random) +
    '<path d="M0 210L800 390" stroke="#5b3d22" stroke-width="20"/>' +
    several(60, index => {
      const x = 90 + (index % 4) * 205 + random.between(-55, 55);
      const y = 210 + x * 0.225 + random.between(-55, 55);
      return `<circle cx="${x}" cy="${y}" r="27" stroke="#5e1512" fill="${random.pick(['#c0271f', '#d9432b', '#a01c1c', '#e0a030'])}"/>`;
    }),
  mangoes: random =>
    canopy(random) +
    several(3, index => {
      const [x, y] = [210 + index * 190, random.between(130, 260)];
      return `<path d="M${x} 0V${y}" stroke="#8a6a34" stroke-width="9"/><path d="M${x} ${y}c120 0 100 190 -30 260c-70 -60 -90 -260 30 -260" fill="${random.pick(['#d5d95a', '#e6cf4f'])}"/>`;
    }),
};

export function drawPicture(picture: Picture, random: Random): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${SCENES[picture](random)}</svg>`;
}
