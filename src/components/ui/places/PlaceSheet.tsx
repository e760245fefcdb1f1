import { straddlesRegions } from '@duocmua/domain/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../overlays/Sheet';

import { PlacePicker } from './PlacePicker';

import type { SheetControl } from '../overlays/Sheet';
import type { PlaceRef } from '@duocmua/domain/places';
import type { ReactElement } from 'react';

type Props = SheetControl & {
  value: PlaceRef | null;
  /** Called once the place is complete, as the sheet closes. */
  onChange(place: PlaceRef): void;
};

export function PlaceSheet({ value, onChange, onClose, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const [unfinished, setUnfinished] = useState<PlaceRef | null>(null);
  const close = (): void => {
    setUnfinished(null);
    onClose();
  };
  const pick = (place: PlaceRef): void => {
    if (place.formerProvince === null && straddlesRegions(place.province)) {
      setUnfinished(place);
    } else {
      close();
      onChange(place);
    }
  };
  return (
    <Sheet {...sheet} onClose={close} tall>
      <PlacePicker
        label={t('common.province')}
        value={unfinished ?? value}
        onChange={pick}
        listed={!unfinished}
      />
    </Sheet>
  );
}
