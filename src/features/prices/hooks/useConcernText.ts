import { formatDay } from '@duocmua/domain/dates';
import { changeBetween, formatQuote } from '@duocmua/domain/prices';
import { useTranslation } from 'react-i18next';

import { useFormat, useLanguage } from '@/i18n';

import type { Concern } from '@duocmua/domain/prices';

export function useConcernText(): (concern: Concern) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  return concern => {
    if (concern.kind === 'newItem') {
      return t('prices.preview.concern.newItem', { item: concern.record.item });
    }
    const { kind, record, other } = concern;
    const price = formatQuote(other, language);
    if (kind === 'replaces') {
      return t('prices.preview.concern.replaces', { price, source: other.source });
    }
    const [from, to] =
      other.recordedOn < record.recordedOn ? [other, record] : [record, other];
    return t('prices.preview.concern.jump', {
      from: format.money(from.price),
      fromDay: formatDay(from.recordedOn),
      to: format.money(to.price),
      toDay: formatDay(to.recordedOn),
      percent: format.signed(changeBetween(from.price, to.price).percent, 1),
    });
  };
}
