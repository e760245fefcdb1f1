import { partsOf, provinceName, straddlesRegions } from '@duocmua/domain/places';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '@/theme';

import { Text } from '../basics/Text';
import { ChipGroup } from '../choices/ChipGroup';
import { Column } from '../layout/Flex';

import { PlaceSearch } from './PlaceSearch';

import type { PlaceRef } from '@duocmua/domain/places';
import type { ReactElement } from 'react';

type Props = {
  label: string;
  value: PlaceRef | null;
  /** Also called with a province whose part is still to be chosen. */
  onChange(place: PlaceRef): void;
  invalid?: boolean;
  listed?: boolean;
};

/** Chooses a province, then asks which part where it lies across two price regions. */
export function PlacePicker({ onChange, ...search }: Props): ReactElement {
  const { t } = useTranslation();
  const { province = '', formerProvince } = search.value ?? {};
  const question = t('ui.province.whichPart', { province: provinceName(province) });
  return (
    <Column gap="sm">
      <PlaceSearch {...search} onPick={onChange} />
      {straddlesRegions(province) && (
        <View style={styles.question}>
          <Text variant="smallStrong" color="blue">
            {question}
          </Text>
          <Text variant="small" color="blue">
            {t('ui.province.whyPart')}
          </Text>
          <ChipGroup
            label={question}
            options={partsOf(province).map(part => ({
              value: part.formerProvince ?? '',
              label: t('common.formerPlace', { name: part.name }),
            }))}
            selected={formerProvince ? [formerProvince] : []}
            onPress={part => onChange({ province, formerProvince: part })}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: space.xxs,
    padding: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.row,
    backgroundColor: tones.blue.pale,
  },
});
