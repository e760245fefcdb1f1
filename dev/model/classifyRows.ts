import { join } from 'node:path';

import { COVERED_CROPS } from '@duocmua/domain/pests';
import { PHOTO_LIMITS } from '@duocmua/domain/photos';
import sharp from 'sharp';

import {
  type Classification,
  createClassifier,
} from '../../functions/src/diagnosis/classifier';

import { type ManifestRow, NOT_A_CROP } from './manifest';

export type ClassifiedRow = ManifestRow & Classification;

const MODEL_DIR = join(__dirname, '../../functions/model');
const PHONE_JPEG_QUALITY = 75;

/** Rows that show no crop take the covered crops in turn: rice, then coffee, and so on. */
export async function* classifyRows(rows: ManifestRow[]): AsyncGenerator<ClassifiedRow> {
  const classifier = createClassifier(MODEL_DIR);
  let turn = 0;
  for (const row of rows) {
    const crop =
      row.crop === NOT_A_CROP ? COVERED_CROPS[turn++ % COVERED_CROPS.length] : row.crop;
    yield { ...row, ...(await classifier.classify(await asPhoneJpeg(row.file), crop)) };
  }
}

async function asPhoneJpeg(file: string): Promise<Buffer> {
  const { maxSide } = PHOTO_LIMITS;
  try {
    return await sharp(file, { autoOrient: true })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: PHONE_JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}
