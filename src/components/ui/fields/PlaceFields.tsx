import { PlacePicker } from '../places/PlacePicker';
import { ProvincePicker } from '../places/ProvincePicker';

import { FieldFrame } from './FieldFrame';
import { useChosenField } from './useChosenField';

import type { FieldProps } from './types';
import type { PlaceRef } from '@duocmua/domain/places';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

/** Holds a `PlaceRef`, for the `placeField` schema. */
export function PlaceField<Values extends FieldValues, Output>({
  control,
  name,
  ...caption
}: FieldProps<Values, Output>): ReactElement {
  const { frame, value, ...choice } = useChosenField<PlaceRef, Values, Output>({
    control,
    name,
  });
  return (
    <FieldFrame {...caption} {...frame}>
      <PlacePicker
        {...choice}
        label={caption.label}
        value={value?.province ? value : null}
      />
    </FieldFrame>
  );
}

/** Holds a province code, for the `provinceField` schema. */
export function ProvinceField<Values extends FieldValues, Output>({
  control,
  name,
  ...caption
}: FieldProps<Values, Output>): ReactElement {
  const { frame, ...choice } = useChosenField<string, Values, Output>({ control, name });
  return (
    <FieldFrame {...caption} {...frame}>
      <ProvincePicker {...choice} label={caption.label} />
    </FieldFrame>
  );
}
