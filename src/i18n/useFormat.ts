import { cropName } from '@duocmua/domain/crops';
import { dayOf, daysBetween, formatDay, MINUTE_MS } from '@duocmua/domain/dates';
import { formatMoney, formatNumber, formatSigned } from '@duocmua/domain/numbers';
import { findPlace, provinceName, regionName } from '@duocmua/domain/places';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { vi } from 'date-fns/locale/vi';

import { i18n } from './i18n';
import { useLanguage } from './useLanguage';

import type { CropId } from '@duocmua/domain/crops';
import type { Day } from '@duocmua/domain/dates';
import type { PlaceRef, RegionCode } from '@duocmua/domain/places';
import type { Language } from '@duocmua/domain/text';

type Locale = typeof vi;

export type Format = {
  money(dong: number): string;
  number(value: number, maxDecimals?: number): string;
  signed(value: number, maxDecimals?: number): string;
  /** How long ago a moment was: "30 phút trước". */
  age(time: number, now?: number): string;
  /** "Hôm nay", "Hôm qua" or the date, as a list heads its days. */
  day(day: Day): string;
  crop(crop: CropId): string;
  region(region: RegionCode): string;
  /** "Cần Thơ", or "Sóc Trăng (cũ), Cần Thơ" when chosen by a former name. */
  place(place: PlaceRef): string;
  /** For date-fns, where a screen names weekdays or months. */
  dateLocale: Locale;
};

const NEAR_DAYS = ['common.today', 'common.yesterday'] as const;

function formatIn(lng: Language, dateLocale: Locale): Format {
  return {
    money: dong => formatMoney(dong, lng),
    number: (value, maxDecimals) => formatNumber(value, lng, maxDecimals),
    signed: (value, maxDecimals) => formatSigned(value, lng, maxDecimals),
    // A phone whose clock is slow would otherwise show new posts in the future.
    age: (time, now = Date.now()) =>
      now - time < MINUTE_MS
        ? i18n.t('common.justNow', { lng })
        : formatDistanceStrict(time, now, {
            locale: dateLocale,
            addSuffix: true,
            roundingMethod: 'floor',
          }),
    day: day => {
      const name = NEAR_DAYS[daysBetween(day, dayOf(Date.now()))];
      return name ? i18n.t(name, { lng }) : formatDay(day);
    },
    crop: crop => cropName(crop, lng),
    region: region => regionName(region, lng),
    place: place => {
      const province = provinceName(place.province);
      const part = place.formerProvince && findPlace(place);
      if (!part) {
        return province;
      }
      const former = i18n.t('common.formerPlace', { lng, name: part.name });
      return part.name === province ? former : `${former}, ${province}`;
    },
    dateLocale,
  };
}

const FORMATS: Record<Language, Format> = {
  vi: formatIn('vi', vi),
  en: formatIn('en', enUS),
};

export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
