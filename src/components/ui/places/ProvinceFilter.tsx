import { provinceName } from '@duocmua/domain/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../basics/Button';
import { Chip } from '../choices/Chip';
import { Sheet } from '../overlays/Sheet';

import { ProvincePicker } from './ProvincePicker';

import type { ReactElement } from 'react';

type Props = {
  /** Null is the whole country. */
  value: string | null;
  onChange(province: string | null): void;
};

/** A chip that opens the province picker. */
export function ProvinceFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const pick = (province: string | null): void => {
    setOpen(false);
    onChange(province);
  };
  return (
    <>
      <Chip
        icon={MapPin}
        label={value ? provinceName(value) : t('ui.province.all')}
        selected={value !== null}
        opens
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={isOpen}
        title={t('common.province')}
        onClose={() => setOpen(false)}
        tall
      >
        {value !== null && (
          <Button
            variant="outlined"
            label={t('ui.province.all')}
            onPress={() => pick(null)}
          />
        )}
        <ProvincePicker
          label={t('common.province')}
          value={value}
          onChange={pick}
          listed
        />
      </Sheet>
    </>
  );
}
