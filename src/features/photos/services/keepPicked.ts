import { fault } from '@duocmua/domain/faults';

import { keepPhoto } from '@/api';

import { preparePhoto } from './preparePhoto';

import type { DraftPhoto } from '@/api';
import type { Images } from '@/device';

type Kept = { photos: DraftPhoto[]; fault?: string };

/** Keeps every usable photo that there is room for, and says why any other was left out. */
export async function keepPicked(
  images: Images,
  uris: string[],
  room: number,
  maxSide?: number,
): Promise<Kept> {
  const kept: Kept = { photos: [] };
  // One at a time: a decoded photo takes about 50 MB.
  for (const uri of uris) {
    if (kept.photos.length === room) {
      // The gallery of an older Android, like a browser, ignores the limit.
      kept.fault ??= fault('photos.tooMany', { count: room });
      break;
    }
    try {
      const prepared = await preparePhoto(images, uri, maxSide);
      if (prepared.ok) {
        kept.photos.push(await keepPhoto(prepared.value));
      } else {
        kept.fault = prepared.fault;
      }
    } catch {
      kept.fault = fault('photos.failed');
    }
  }
  return kept;
}
