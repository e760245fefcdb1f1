import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { space } from '@/theme';

import { Note } from '../basics/Note';
import { MenuRow } from '../cards/MenuRow';
import { RowGroup } from '../cards/RowGroup';
import { Select } from '../choices/Select';
import { SearchInput } from '../inputs/SearchInput';
import { useReveal } from '../layout/useReveal';

import { matchPlaces } from './matchPlaces';

import type { PlaceRef } from '@duocmua/domain/places';
import type { ReactElement } from 'react';

const MOST_SUGGESTED = 4;

const idOf = (place: PlaceRef): string => place.formerProvince ?? place.province;

type Props = {
  label: string;
  value: PlaceRef | null;
  onPick(place: PlaceRef): void;
  invalid?: boolean;
  /** For a sheet, which has room to list every match in place of the picker. */
  listed?: boolean;
};

/** A search field that narrows the picker, with the best matches one tap away. */
export function PlaceSearch({
  label,
  value,
  onPick,
  invalid,
  listed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const matches = useMemo(() => matchPlaces(typed), [typed]);
  const options = matches.map(place => ({
    value: idOf(place),
    label: format.place(place),
  }));
  const pick = (id: string): void => {
    const [{ province, formerProvince }] = matches.filter(place => idOf(place) === id);
    Keyboard.dismiss();
    setTyped('');
    onPick({ province, formerProvince });
  };
  const { frame, reveal } = useReveal();
  const search = (text: string): void => {
    setTyped(text);
    // The matches appear below the field, where the keyboard would cover them.
    reveal();
  };

  return (
    <View ref={frame} collapsable={false} style={styles.parts}>
      <SearchInput label={t('ui.province.search')} value={typed} onChangeText={search} />
      {options.length === 0 && <Note tone="amber" text={t('ui.province.noMatch')} />}
      {options.length > 0 && (listed || typed.trim() !== '') && (
        <RowGroup>
          {options.slice(0, listed ? undefined : MOST_SUGGESTED).map(option => (
            <MenuRow
              key={option.value}
              icon={MapPin}
              label={option.label}
              trailing={null}
              onPress={() => pick(option.value)}
            />
          ))}
        </RowGroup>
      )}
      {!listed && (
        <Select
          label={label}
          icon={MapPin}
          placeholder={t('ui.province.choose')}
          options={options}
          value={value && idOf(value)}
          valueText={value ? format.place(value) : undefined}
          onChange={pick}
          invalid={invalid}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.sm } });
