import sharp from 'sharp';

export type PhotoOptions = {
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png' | 'webp' | 'gif';
  /** The EXIF orientation, from 1 to 8. */
  orientation?: number;
  /** Whether it carries a GPS position. */
  position?: boolean;
};

const POSITION = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '10/1 2/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '105/1 47/1 0/1',
};

/** A leaf on soil. The stored picture's top left corner is red, which shows how it was turned. */
export function testPhoto({
  width = 800,
  height = 600,
  format = 'jpeg',
  orientation,
  position,
}: PhotoOptions = {}): Promise<Buffer> {
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 100 100" preserveAspectRatio="none">
      <rect width="100" height="100" fill="#6b5336"/>
      <path d="M10 90Q15 15 90 10Q85 85 10 90" fill="#4c9a3f"/>
      <rect width="15" height="15" fill="#ff0000"/>
    </svg>`),
  );
  if (orientation) {
    image.withMetadata({ orientation });
  }
  if (position) {
    image.withExifMerge({ IFD3: POSITION });
  }
  return image.toFormat(format).toBuffer();
}
