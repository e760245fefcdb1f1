import type { Random } from '../random';

const SHAPES = {
  blade: 'M-20 560Q330 150 820 60Q400 380 -20 640Z',
  broad: 'M40 540Q150 60 770 70Q640 580 40 540Z',
};

export type LeafShape = keyof typeof SHAPES;

/** A drawing of a spotted leaf. */
export function drawLeaf(shape: LeafShape, random: Random): string {
  const spots = Array.from({ length: 40 }, () => {
    const size = random.between(8, 22);
    return `<g transform="translate(${random.between(60, 740)} ${random.between(90, 540)}) rotate(-33)">
      <ellipse rx="${size * 2}" ry="${size}" fill="#d9c04a" opacity=".7"/>
      <path d="M-16 0Q0-11 16 0Q0 11-16 0" transform="scale(${size / 10})" fill="#ddd6c2" stroke="#8a4f1e" stroke-width="3.5"/></g>`;
  });
  const behind = Array.from(
    { length: 12 },
    (_, at) =>
      `<path d="M${at * 80 - 120} 620q${40 + (at % 3) * 50}-380 ${160 + (at % 4) * 70}-660q-70 340-${90 + (at % 4) * 70} 660" fill="${at % 2 ? '#cfe6b4' : '#b3d694'}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#e6f2d5"/>
    ${behind.join('')}
    <clipPath id="leaf"><path d="${SHAPES[shape]}"/></clipPath>
    <g clip-path="url(#leaf)">
      <rect width="800" height="600" fill="#3f8c3c"/>
      <path d="M0 580Q370 270 800 66" fill="none" stroke="#a9cf7a" stroke-width="6"/>
      ${spots.join('')}
    </g></svg>`;
}
