import type { View } from './card';
import type { Pixels } from './pixels';

/** The limits below hold for a photo at this size. */
export const QUALITY_VIEW: View = { side: 256, mirror: false };

const TILE_SIDE = 64;
const MIN_HIGHLIGHT = 60;
const MIN_SHARPNESS = 0.27;
// Keeps the rounding noise of a flat tile from counting as detail.
const NOISE_FLOOR = 50;

export function findFlaw(pixels: Pixels): 'tooDark' | 'blurred' | null {
  const grey = toGrey(pixels);
  if (highlight(grey) < MIN_HIGHLIGHT) {
    return 'tooDark';
  }
  // A shaking hand blurs only one way, so across and down are measured apart.
  const across = sharpness(grey, pixels.width, 1);
  const down = sharpness(grey, pixels.width, pixels.width);
  return Math.min(across, down) < MIN_SHARPNESS ? 'blurred' : null;
}

function toGrey({ data, width, height }: Pixels): Uint8Array {
  return new Uint8Array(width * height).map(
    (_, at) => 0.299 * data[at * 3] + 0.587 * data[at * 3 + 1] + 0.114 * data[at * 3 + 2],
  );
}

/** The level that the brightest twentieth reaches, so a lit leaf on a dark ground passes. */
function highlight(grey: Uint8Array): number {
  return grey.slice().sort()[Math.floor(grey.length * 0.95)];
}

/** That of the sharpest tile, so a leaf in focus against a soft background passes. */
function sharpness(grey: Uint8Array, width: number, step: number): number {
  let best = 0;
  for (let top = 0; top + TILE_SIDE <= grey.length / width; top += TILE_SIDE) {
    for (let left = 0; left + TILE_SIDE <= width; left += TILE_SIDE) {
      best = Math.max(
        best,
        tileSharpness(grey.subarray(top * width + left), width, step),
      );
    }
  }
  return best;
}

/** Curvature over slope, which falls as edges widen and barely moves with their contrast. */
function tileSharpness(tile: Uint8Array, width: number, step: number): number {
  let curvature = 0;
  let slope = 0;
  for (let y = 1; y < TILE_SIDE - 1; y++) {
    for (let x = 1; x < TILE_SIDE - 1; x++) {
      const at = y * width + x;
      curvature += (tile[at - step] + tile[at + step] - 2 * tile[at]) ** 2;
      slope += (tile[at + step] - tile[at - step]) ** 2 + NOISE_FLOOR;
    }
  }
  return Math.sqrt(curvature / slope);
}
