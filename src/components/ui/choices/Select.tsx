import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SelectFace } from './SelectFace';
import { WheelSelect } from './WheelSelect';

import type { SelectLook } from './SelectFace';
import type { Option } from '../basics/types';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

const BLANK = '';

type Props<Value extends string> = SelectLook & {
  /** What is being chosen: the list's title, and the control's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  /** Shown in place of the chosen option's label. */
  valueText?: string;
  style?: StyleProp<ViewStyle>;
};

/** The platform's own picker behind a face that matches the other fields. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  valueText,
  style,
  ...look
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const chosen = options.find(option => option.value === value);
  const blank = { value: BLANK, label: placeholder ?? t('ui.choose') };
  const current = chosen ?? blank;
  const face = (
    <SelectFace
      {...look}
      text={valueText ?? current.label}
      isBlank={!chosen && !valueText}
    />
  );
  const items = (chosen ? options : [blank, ...options]).map(option => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));
  const choose = (picked: string): void => {
    if (picked !== BLANK && picked !== value) {
      onChange(picked as Value);
    }
  };

  return (
    <View style={style}>
      {Platform.OS === 'ios' ? (
        <WheelSelect label={label} current={current} face={face} onChoose={choose}>
          {items}
        </WheelSelect>
      ) : (
        <>
          {face}
          <Picker<string>
            // The Android picker doesn't read `aria-label`.
            accessibilityLabel={label}
            prompt={label}
            selectedValue={current.value}
            onValueChange={choose}
            style={[StyleSheet.absoluteFill, styles.unseen]}
          >
            {items}
          </Picker>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view that is wholly transparent.
  unseen: { opacity: Platform.select({ android: 0.01, default: 0 }) },
});
