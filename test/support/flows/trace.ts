import { BATCH_CODE_LENGTH } from '@duocmua/domain/trace';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { randomCode } from '../../../functions/src/core';
import { documentsOf } from '../../../functions/src/trace';
import { traceWith } from '../trace';
import { uniqueId } from '../unique';

import type { Admin } from '../../../dev/admin';
import type { EventFields } from '@duocmua/domain/trace';
import type { Page } from '@playwright/test';

/** Answers the new batch's code. */
export async function giveBatch(
  { db }: Admin,
  producerId: string,
  events: EventFields[],
): Promise<string> {
  const trace = traceWith(events, {
    id: uniqueId(),
    code: randomCode(BATCH_CODE_LENGTH),
  });
  const documents = Object.entries(documentsOf(trace, producerId, []));
  await Promise.all(documents.map(([path, data]) => db.doc(path).set(data)));
  return trace.code;
}

export async function decodeQr(picture: Buffer | string): Promise<string | undefined> {
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** From now on the camera films this picture. Its streams are kept in `window.streams`. */
export function holdToCamera(page: Page, png: Buffer): Promise<void> {
  return page.evaluate(
    src => {
      const streams: MediaStream[] = [];
      Object.assign(window, { streams });
      navigator.mediaDevices.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src });
        await image.decode();
        const { width, height } = image;
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        setInterval(() => canvas.getContext('2d')!.drawImage(image, 0, 0), 100);
        streams.unshift(canvas.captureStream());
        return streams[0];
      };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}
