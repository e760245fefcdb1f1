import path from 'node:path';

import sharp from 'sharp';

import { phoneOptions } from '../support/flows/browser';

type Picture = { group: string; scene: string; file: string };

export type Album = {
  /** Answers where to save one screenful of a scene. */
  add(group: string, scene: string, part: number): string;
  /** Lays each group out in this order of scenes, and answers the number of pictures. */
  printSheets(order: string[]): Promise<number>;
};

const ACROSS = 5;
const PER_SHEET = 15;
const CAPTION = 24;
const CELL = {
  width: phoneOptions.viewport!.width + 12,
  height: phoneOptions.viewport!.height + CAPTION,
};

async function printSheet(pictures: Picture[], sheetFile: string): Promise<void> {
  const layers = pictures.flatMap(({ file }, position) => {
    const left = (position % ACROSS) * CELL.width;
    const top = Math.floor(position / ACROSS) * CELL.height;
    const caption = `<svg width="${CELL.width}" height="${CAPTION}"><text x="4" y="18" font-family="sans-serif" font-size="15" fill="white">${path.parse(file).name}</text></svg>`;
    return [
      { input: Buffer.from(caption), left, top },
      { input: file, left, top: top + CAPTION },
    ];
  });
  const width = Math.min(pictures.length, ACROSS) * CELL.width;
  const height = Math.ceil(pictures.length / ACROSS) * CELL.height;
  await sharp({ create: { width, height, channels: 3, background: '#333' } })
    .composite(layers)
    .toFile(sheetFile);
}

export function openAlbum(folder: string): Album {
  const pictures: Picture[] = [];
  return {
    add(group, scene, part) {
      const file = path.join(folder, group, `${scene}${part ? `.${part + 1}` : ''}.png`);
      pictures.push({ group, scene, file });
      return file;
    },
    async printSheets(order) {
      pictures.sort(
        (one, other) => order.indexOf(one.scene) - order.indexOf(other.scene),
      );
      for (const group of new Set(pictures.map(picture => picture.group))) {
        const waiting = pictures.filter(picture => picture.group === group);
        for (let number = 1; waiting.length > 0; number += 1) {
          const name = `${group.replace('/', '-')}-${number}.png`;
          await printSheet(waiting.splice(0, PER_SHEET), path.join(folder, name));
        }
      }
      return pictures.length;
    },
  };
}
