import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space, tones } from '@/theme';

import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

type Props = ViewProps & { focused?: boolean; invalid?: boolean; round?: boolean };

/** The outline that every input shares. */
export function InputBox({
  focused,
  invalid,
  round,
  style,
  ...rest
}: Props): ReactElement {
  const calm = focused ? colors.brand : colors.outline;
  const edge = invalid ? tones.red.solid : calm;
  return (
    <View
      style={[
        styles.box,
        round && styles.round,
        focused && styles.focused,
        { borderColor: edge, outlineColor: edge },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch + 2,
    paddingLeft: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  round: { borderRadius: size.touch / 2 + 1, paddingLeft: space.lg },
  // An outline thickens the edge without moving the text.
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
});
