import { useState } from 'react';

import { useDevice } from '@/device';
import { useToastAction } from '@/features/shell';

import { fetchExport } from '../services/myData';

import type { Action } from '@/api';

/** `gathered` counts the records that have arrived. */
export function useExport(): Action<[]> & { gathered: number } {
  const { share } = useDevice();
  const [gathered, setGathered] = useState(0);
  const action = useToastAction(async () => {
    setGathered(0);
    await share.file(await fetchExport(setGathered));
  });
  return { ...action, gathered };
}
