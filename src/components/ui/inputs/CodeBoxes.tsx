import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, tones } from '@/theme';

import { Text } from '../basics/Text';
import { Row } from '../layout/Flex';

import type { ReactElement } from 'react';

type Props = {
  label: string;
  length: number;
  value: string;
  /** Given digits only, however the code was typed or pasted. */
  onChange(code: string): void;
  invalid?: boolean;
  autoFocus?: boolean;
};

/** One real input lies over the boxes, so that pasting and SMS autofill work. */
export function CodeBoxes({
  label,
  length,
  value,
  onChange,
  invalid,
  autoFocus,
}: Props): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const active = isFocused ? Math.min(value.length, length - 1) : -1;
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index < value.length && styles.filled,
              index === active && styles.active,
              invalid && styles.invalid,
            ]}
          >
            <Text variant="headline" color="green">
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChangeText={typed => onChange(typed.replace(/\D/g, '').slice(0, length))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus={autoFocus}
        selectionColor={colors.clear}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.brand, backgroundColor: colors.brandPale },
  active: { borderWidth: 2, borderColor: colors.brandDeep },
  invalid: { borderColor: tones.red.solid },
  // iOS sends no touches to a view that is fainter than this.
  input: { opacity: 0.02, color: colors.clear },
});
