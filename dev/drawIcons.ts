import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';

import sharp from 'sharp';

type Icon = {
  path: string;
  side: number;
  /** The drawing's share of the side. */
  share: number;
  /** The green ground's corner radius as a share of the side. Left out, there is no ground. */
  corner?: number;
};

const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ICONS: Icon[] = [
  { path: 'assets/logo.png', side: 288, share: 0.8, corner: 0.225 },
  {
    path: 'ios/DuocMua/Images.xcassets/AppIcon.appiconset/icon.png',
    side: 1024,
    share: 0.8,
    corner: 0,
  },
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${RES}/mipmap-${density}/ic_launcher.png`,
      side: 48 * scale,
      share: 0.85,
      corner: 0.2,
    },
    {
      path: `${RES}/mipmap-${density}/ic_launcher_foreground.png`,
      side: 108 * scale,
      share: 0.56,
    },
    // Android draws only this one's outline.
    {
      path: `${RES}/drawable-${density}/ic_notification.png`,
      side: 24 * scale,
      share: 1,
    },
  ]),
];

async function draw({ path, side, share, corner }: Icon): Promise<void> {
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${corner * side}" fill="#1A6B3C"/>`;
  const ear = await sharp('assets/riceEar.svg')
    .resize(Math.round(side * share))
    .toBuffer();
  const icon = sharp(
    await sharp(Buffer.from(`<svg width="${side}" height="${side}">${ground}</svg>`))
      .composite([{ input: ear }])
      .toBuffer(),
  );
  await mkdir(dirname(path), { recursive: true });
  // The App Store refuses an icon that has an alpha channel.
  await (corner === 0 ? icon.removeAlpha() : icon)
    .png({ compressionLevel: 9 })
    .toFile(path);
}

ICONS.forEach(draw);
