import { readFault } from '@duocmua/domain/faults';
import { formatQuote, itemName } from '@duocmua/domain/prices';
import { createInstance } from 'i18next';

import { prices } from '../../src/i18n/locales/en/prices';
import { validation } from '../../src/i18n/locales/en/validation';

import type { Concern, PricePoint } from '@duocmua/domain/prices';
import type { TableFault } from '@duocmua/domain/priceTables';

const texts = createInstance();
texts.init({
  lng: 'en',
  resources: { en: { translation: { prices, validation } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** A fault in the app's own English; any other message as it is. */
export function inWords(message: string): string {
  const reason = readFault(message);
  return reason
    ? texts.t(reason.key, { replace: reason.values, defaultValue: message })
    : message;
}

export function faultLine({ row, column, fault }: TableFault): string {
  const place = [row && `Row ${row}`, column].filter(Boolean).join(', ');
  return place ? `${place}: ${inWords(fault)}` : inWords(fault);
}

const priceOn = (point: PricePoint): string =>
  `${formatQuote(point, 'en')} on ${point.recordedOn}`;

export function concernLine(concern: Concern): string {
  const { record } = concern;
  const name = itemName(record.item, 'en');
  if (concern.kind === 'newItem') {
    return `New item: ${name}`;
  }
  const subject = `${name} (${record.unit}, ${record.regionCode}), ${priceOn(record)}`;
  return concern.kind === 'jump'
    ? `Jump: ${subject}, against ${priceOn(concern.other)}`
    : `Change: ${subject}, replaces ${formatQuote(concern.other, 'en')} from ${concern.other.source}`;
}
