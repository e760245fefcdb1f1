import { fromByteArray } from 'base64-js';

import { imageFormat } from '@/device/native/imageFormat';

import type { Images, PickResult } from '@/device';

function chooseFiles(limit: number, camera?: 'environment'): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png',
    multiple: limit > 1,
  });
  if (camera) {
    input.setAttribute('capture', camera);
  }
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () =>
      resolve({
        status: 'picked',
        uris: Array.from(input.files!, file => URL.createObjectURL(file)),
      }),
    );
    input.click();
  });
}

async function encode(
  bitmap: ImageBitmap,
  width: number,
  height: number,
  quality: number,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  // A JPEG would turn a PNG's clear parts black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return fromByteArray(new Uint8Array(await jpeg.arrayBuffer()));
}

export const images: Images = {
  capture: async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied'
      ? { status: 'cameraRefused' }
      : chooseFiles(1, 'environment');
  },
  choose: limit => chooseFiles(limit),
  open: async uri => {
    const file = await (await fetch(uri)).blob();
    URL.revokeObjectURL(uri);
    if (!imageFormat(new Uint8Array(await file.arrayBuffer()))) {
      return null;
    }
    const bitmap = await createImageBitmap(file, { imageOrientation: 'from-image' });
    return {
      width: bitmap.width,
      height: bitmap.height,
      encode: (width, height, quality) => encode(bitmap, width, height, quality),
      close: () => bitmap.close(),
    };
  },
};
