export type ImageFormat = 'jpeg' | 'png';

const SIGNATURES: [ImageFormat, number[]][] = [
  ['jpeg', [0xff, 0xd8, 0xff]],
  ['png', [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]],
];

/** Judged by the first bytes, because pickers mislabel both names and types. */
export function imageFormat(bytes: Uint8Array): ImageFormat | undefined {
  return SIGNATURES.find(([, start]) =>
    start.every((byte, at) => bytes[at] === byte),
  )?.[0];
}
