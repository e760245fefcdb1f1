import { useMemo } from 'react';

import { useLocal } from '@/api';

import { ownFertilizers, withBuiltIn } from '../services/workbench';

import type { Fertilizer } from '@duocmua/domain/npk';

export function useFertilizers(): Fertilizer[] {
  const own = useLocal(ownFertilizers);
  return useMemo(() => withBuiltIn(own ?? []), [own]);
}
