import { PlaceSearch } from './PlaceSearch';

import type { ReactElement } from 'react';

type Props = {
  label: string;
  value: string | null;
  onChange(province: string): void;
  invalid?: boolean;
  listed?: boolean;
};

/** Gives the code of today's province, whichever name it was found by. */
export function ProvincePicker({ value, onChange, ...search }: Props): ReactElement {
  return (
    <PlaceSearch
      {...search}
      value={value ? { province: value, formerProvince: null } : null}
      onPick={place => onChange(place.province)}
    />
  );
}
