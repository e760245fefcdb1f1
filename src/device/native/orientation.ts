/** What makes a picture upright: mirror it first, then turn it clockwise. */
export type Correction = { mirror: boolean; degrees: 0 | 90 | 180 | 270 };

export const UPRIGHT: Correction = { mirror: false, degrees: 0 };

const BY_ORIENTATION: Record<number, Correction | undefined> = {
  2: { mirror: true, degrees: 0 },
  3: { mirror: false, degrees: 180 },
  4: { mirror: true, degrees: 180 },
  5: { mirror: true, degrees: 270 },
  6: { mirror: false, degrees: 90 },
  7: { mirror: true, degrees: 90 },
  8: { mirror: false, degrees: 270 },
};

const APP1 = 0xffe1;
const START_OF_SCAN = 0xffda;
const EXIF = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

function orientationInExif(view: DataView, start: number): number {
  const isLittle = view.getUint16(start) === LITTLE_ENDIAN;
  const directory = start + view.getUint32(start + 4, isLittle);
  for (let index = 0; index < view.getUint16(directory, isLittle); index++) {
    const entry = directory + 2 + index * ENTRY_BYTES;
    if (view.getUint16(entry, isLittle) === ORIENTATION_TAG) {
      return view.getUint16(entry + 8, isLittle);
    }
  }
  return 1;
}

function orientationInJpeg(view: DataView): number {
  for (
    let at = 2;
    view.getUint16(at) !== START_OF_SCAN;
    at += 2 + view.getUint16(at + 2)
  ) {
    if (view.getUint16(at) === APP1 && view.getUint32(at + 4) === EXIF) {
      return orientationInExif(view, at + 10);
    }
  }
  return 1;
}

/** Reads the one tag itself: the EXIF libraries that run on Hermes add over 200 KB. */
export function correctionFor(jpegHead: Uint8Array): Correction {
  try {
    const view = new DataView(jpegHead.buffer, jpegHead.byteOffset, jpegHead.length);
    return BY_ORIENTATION[orientationInJpeg(view)] ?? UPRIGHT;
  } catch {
    // The tags point past the bytes, so there is no orientation to apply.
    return UPRIGHT;
  }
}
