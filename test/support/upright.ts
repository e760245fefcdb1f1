import sharp from 'sharp';

/** How far, from 0 to 255, a photo's stored pixels stray from the original's once it is upright. */
export async function distanceFromUpright(
  photo: Buffer,
  original: Buffer,
): Promise<number> {
  const [stored, upright] = await Promise.all(
    [sharp(photo), sharp(original).autoOrient()].map(image =>
      image.resize(8, 8, { fit: 'fill' }).raw().toBuffer(),
    ),
  );
  return Math.max(...stored.map((value, at) => Math.abs(value - upright[at])));
}
