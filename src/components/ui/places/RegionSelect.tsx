import { REGION_CODES } from '@duocmua/domain/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';

import { Select } from '../choices/Select';

import type { Option } from '../basics/types';
import type { RegionCode } from '@duocmua/domain/places';
import type { ReactElement } from 'react';

type Props = {
  value: RegionCode;
  onChange(region: RegionCode): void;
};

export function useRegionOptions(): Option<RegionCode>[] {
  const format = useFormat();
  return REGION_CODES.map(value => ({ value, label: format.region(value) }));
}

export function RegionSelect(props: Props): ReactElement {
  const { t } = useTranslation();
  const options = useRegionOptions();
  return (
    <Select label={t('common.region')} icon={MapPin} round options={options} {...props} />
  );
}
