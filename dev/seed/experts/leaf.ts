import type { Random } from '../random';

const SHAPES = {
  blade: 'M-20 560Q330 150 820 60Q400 380 -20 640Z',
  broad: 'M40 540Q150 60 770 70Q640 580 40 540Z',
};

export type LeafShape = keyof typeof SHAPES;

/** A drawing of a spotted leaf. */
export function drawLeaf(shape: LeafShape, random: Random): string {
  const spots = Array.from({ length: 46 }, () => {
    const size = random.between(8, 22);
    return `<g transform="translate(${random.between(60, 740)} ${random.between(90, 540)}) rotate(-33)">
      <ellipse rx="${size * 2}" ry="${size}" fill="#d9c04a" opacity=".7"/>
      <ellipse rx="${size * 1.2}" ry="${size / 2}" fill="#8a4f1e"/></g>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#2f4526"/>
    <clipPath id="leaf"><path d="${SHAPES[shape]}"/></clipPath>
    <g clip-path="url(#leaf)">
      <rect width="800" height="600" fill="#62a244"/>
      <path d="M0 580Q370 270 800 66" fill="none" stroke="#a9cf7a" stroke-width="6"/>
      ${spots.join('')}
    </g></svg>`;
}
