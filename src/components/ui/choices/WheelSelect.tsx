import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme';

import { Button } from '../basics/Button';
import { Tappable } from '../basics/Tappable';
import { Sheet } from '../overlays/Sheet';

import type { Option } from '../basics/types';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  label: string;
  current: Option;
  face: ReactNode;
  /** The picker's items. */
  children: ReactNode;
  onChoose(value: string): void;
};

/** On iOS the picker is a tall wheel, so it opens in a sheet and counts only on Done. */
export function WheelSelect({
  label,
  current,
  face,
  children,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [turnedTo, setTurnedTo] = useState<string | null>(null);
  const shown = turnedTo ?? current.value;
  const finish = (): void => {
    setTurnedTo(null);
    onChoose(shown);
  };
  return (
    <>
      <Tappable
        role="combobox"
        aria-label={label}
        aria-valuetext={current.label}
        onPress={() => setTurnedTo(current.value)}
      >
        {face}
      </Tappable>
      <Sheet
        open={turnedTo !== null}
        title={label}
        onClose={() => setTurnedTo(null)}
        footer={<Button label={t('common.done')} onPress={finish} />}
      >
        <Picker
          selectedValue={shown}
          onValueChange={picked => setTurnedTo(picked)}
          itemStyle={styles.item}
        >
          {children}
        </Picker>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ item: { color: colors.ink } });
