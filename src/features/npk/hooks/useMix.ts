import { previewSchema, solveMix } from '@duocmua/domain/npk';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useFertilizers } from './useFertilizers';

import type { MixForm } from './useMixForm';
import type { Mix } from '@duocmua/domain/npk';

/** The mix for what is typed now; null while that can't be read. */
export function useMix({ control }: MixForm): Mix | null {
  const entry = useWatch({ control });
  const fertilizers = useFertilizers();
  return useMemo(() => {
    const values = previewSchema.safeParse(entry).data;
    const inputs = fertilizers.filter(({ name }) => values?.chosen.includes(name));
    return values && inputs.length > 0
      ? solveMix({ target: values.grade, totalKg: values.totalKg, inputs })
      : null;
  }, [entry, fertilizers]);
}
