import { CROP_IDS } from '@duocmua/domain/crops';
import { useMemo } from 'react';

import { useFormat } from '@/i18n';

import type { Option } from '../basics/types';
import type { CropId } from '@duocmua/domain/crops';

/** Every crop, with those in `first` (the user's own) at the front. */
export function useCropOptions(first?: readonly CropId[]): Option<CropId>[] {
  const format = useFormat();
  return useMemo(
    () =>
      [...new Set([...(first ?? []), ...CROP_IDS])].map(value => ({
        value,
        label: format.crop(value),
      })),
    [first, format],
  );
}
