import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, FONT_SCALE_CAP, size, space, typeScale } from '@/theme';

import { InputBox } from './InputBox';

import type { ReactElement, ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';

export type InputProps = Omit<TextInputProps, 'maxLength'> & {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  round?: boolean;
  before?: ReactNode;
  after?: ReactNode;
};

/** It has no `maxLength`: cutting text as it is typed breaks Telex and loses a paste. */
export function Input({
  invalid,
  round,
  before,
  after,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <InputBox focused={isFocused} invalid={invalid} round={round}>
      {before}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={FONT_SCALE_CAP}
        placeholderTextColor={colors.inkFaint}
        cursorColor={colors.brand}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          Boolean(after) && styles.beforeControl,
          style,
        ]}
        {...rest}
      />
      {after}
    </InputBox>
  );
}

const { lineHeight, ...face } = typeScale.body;

const styles = StyleSheet.create({
  input: {
    ...face,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: space.md,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS draws a single line off centre when it is given a line height.
  multiline: {
    lineHeight,
    paddingTop: space.md,
    paddingBottom: space.md,
    verticalAlign: 'top',
  },
  beforeControl: { paddingRight: 0 },
});
