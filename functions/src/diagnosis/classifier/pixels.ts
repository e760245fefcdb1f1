import type { View } from './card';
import type { Sharp } from 'sharp';

/** RGB bytes, row by row. */
export type Pixels = { data: Uint8Array; width: number; height: number };

// Squeezing a longer frame bounds the work that a thin strip could ask of the network.
const MAX_ASPECT = 2.25;

/** The whole frame, upright and never cropped, since a lesion may lie at its edge. */
export async function renderView(photo: Sharp, view: View): Promise<Pixels> {
  const upright = (await photo.metadata()).autoOrient;
  const shorter = Math.min(upright.width, upright.height);
  const [width, height] = [upright.width, upright.height].map(length =>
    Math.round(view.side * Math.min(length / shorter, MAX_ASPECT)),
  );
  const data = await photo
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(width, height, { fit: 'fill' })
    .flop(view.mirror)
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  return { data, width, height };
}
