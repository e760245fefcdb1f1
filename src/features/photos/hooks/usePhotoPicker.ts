import { fault } from '@duocmua/domain/faults';
import { useState } from 'react';

import { whilePreparing } from '@/api';
import { useDevice } from '@/device';
import { useStableCallback } from '@/hooks/useStableCallback';

import { keepPicked } from '../services/keepPicked';

import type { DraftPhoto } from '@/api';
import type { PickResult } from '@/device';

export type PhotoPicker = {
  /** Opens the gallery instead when the camera is refused. */
  takePhoto(): Promise<void>;
  choosePhotos(): Promise<void>;
  isBusy: boolean;
  isCameraRefused: boolean;
  /** Why a photo was left out of the last pick. */
  fault: string | undefined;
  clearRemarks(): void;
};

/** `onPicked` gets from one to `room` photos, already prepared and kept on the phone. */
export function usePhotoPicker(
  onPicked: (photos: DraftPhoto[]) => void,
  room = 1,
  maxSide?: number,
): PhotoPicker {
  const { images } = useDevice();
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const [lastFault, setLastFault] = useState<string>();
  const deliver = useStableCallback(onPicked);
  const clearRemarks = useStableCallback(() => {
    setIsCameraRefused(false);
    setLastFault(undefined);
  });

  async function cameraOrGallery(): Promise<PickResult> {
    const result = await images.capture();
    if (result.status !== 'cameraRefused') {
      return result;
    }
    setIsCameraRefused(true);
    return images.choose(room);
  }

  async function pick(open: () => Promise<PickResult>): Promise<void> {
    clearRemarks();
    const result = await open().catch(() => setLastFault(fault('photos.failed')));
    if (result?.status === 'picked') {
      await whilePreparing(async () => {
        setIsBusy(true);
        const kept = await keepPicked(images, result.uris, room, maxSide);
        setIsBusy(false);
        setLastFault(kept.fault);
        if (kept.photos.length > 0) {
          deliver(kept.photos);
        }
      });
    }
  }

  return {
    takePhoto: () => pick(cameraOrGallery),
    choosePhotos: () => pick(() => images.choose(room)),
    isBusy,
    isCameraRefused,
    fault: lastFault,
    clearRemarks,
  };
}
