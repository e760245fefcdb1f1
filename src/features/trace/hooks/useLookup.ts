import { cleanCode } from '@duocmua/domain/codes';

import { useRead } from '@/api';

import { traceByCode } from '../services/sources';

import type { ReadState } from '@/types/loading';
import type { Lookup } from '@duocmua/domain/trace';

export function useLookup(code: string): ReadState<Lookup> {
  return useRead(traceByCode, cleanCode(code));
}
