import { Pressable, StyleSheet } from 'react-native';

import { size } from '@/theme';

import type { ReactElement } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button, a thumb's size, that dims while pressed. */
export function Tappable({ onPress, style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      // The event is dropped so that it never lands in a handler's optional parameter.
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.65 },
});
