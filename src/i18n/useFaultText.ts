import { readFault } from '@duocmua/domain/faults';
import { formatNumber } from '@duocmua/domain/numbers';
import { useCallback } from 'react';

import { i18n } from './i18n';
import { useLanguage } from './useLanguage';

import type { Failure } from '@/types/loading';
import type { Language } from '@duocmua/domain/text';

const MAX_DECIMALS = 3;

/** Null for a library's own message, or a key that only a later release knows. */
function translateFault(message: string, lng: Language): string | null {
  const reason = readFault(message);
  if (!reason) {
    return null;
  }
  const { count } = reason.values;
  const replace = Object.fromEntries(
    Object.entries(reason.values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value, lng, MAX_DECIMALS) : value,
    ]),
  );
  const plural = typeof count === 'number' ? { count } : {};
  const text = i18n.t(reason.key, {
    lng,
    replace,
    defaultValue: '',
    returnObjects: true,
    ...plural,
  });
  return typeof text === 'string' && text !== '' ? text : null;
}

export function useFaultText(): (fault: string) => string {
  const lng = useLanguage();
  return useCallback(
    fault => translateFault(fault, lng) ?? i18n.t('validation.invalid', { lng }),
    [lng],
  );
}

export function useFailureText(): (failure: Failure) => string {
  const lng = useLanguage();
  return useCallback(
    ({ kind, fault = '' }) =>
      translateFault(fault, lng) ?? i18n.t(`failure.${kind}`, { lng }),
    [lng],
  );
}
