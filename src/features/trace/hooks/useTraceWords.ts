import { TRACE_WORDS } from '@duocmua/domain/trace';

import { useLanguage } from '@/i18n';

import type { TraceWords } from '@duocmua/domain/trace';

export function useTraceWords(): TraceWords {
  return TRACE_WORDS[useLanguage()];
}
