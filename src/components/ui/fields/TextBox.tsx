import { cleanText } from '@duocmua/domain/text';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { colors, space, typeScale } from '@/theme';

import { Text } from '../basics/Text';
import { Input } from '../inputs/Input';

import { FieldFrame } from './FieldFrame';

import type { Caption } from './types';
import type { InputProps } from '../inputs/Input';
import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';

export type TextBoxProps = Caption &
  Omit<InputProps, 'invalid' | 'round' | 'before' | 'style'> & {
    value: string;
    fault?: string;
    frame?: Ref<View>;
    /** Shows a counter against this length. Longer text is kept, and counted in red. */
    limit?: number;
    prefix?: string;
    suffix?: string;
    /** How tall a multiline box starts. */
    lines?: number;
  };

/** Past this a box scrolls, so that it fits above the keyboard. */
const MOST_LINES = 8;

const heightOf = (lines: number): number =>
  lines * typeScale.body.lineHeight + 2 * space.md;

/** A labelled input that belongs to no form. In a form, use `InputField`. */
export function TextBox({
  label,
  hint,
  optional,
  fill,
  fault,
  frame,
  limit,
  prefix,
  suffix,
  lines = 4,
  ...input
}: TextBoxProps): ReactElement {
  const format = useFormat();
  const length = limit ? cleanText(input.value).length : 0;
  const counter = limit ? (
    <Text
      variant="caption"
      color={length > limit ? 'red' : 'inkFaint'}
    >{`${format.number(length)}/${format.number(limit)}`}</Text>
  ) : null;
  return (
    <FieldFrame
      ref={frame}
      label={label}
      hint={hint}
      optional={optional}
      fill={fill}
      fault={fault}
      corner={counter}
    >
      <Input
        aria-label={label}
        accessibilityHint={hint ?? suffix}
        invalid={fault !== undefined}
        before={
          prefix ? (
            <Text variant="bodyMedium" style={styles.prefix}>
              {prefix}
            </Text>
          ) : null
        }
        after={
          suffix ? (
            <Text color="inkSoft" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null
        }
        style={
          input.multiline && {
            minHeight: heightOf(lines),
            maxHeight: heightOf(Math.max(lines, MOST_LINES)),
          }
        }
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prefix: { paddingRight: space.sm, borderRightWidth: 1, borderColor: colors.lineStrong },
  suffix: { paddingRight: space.md },
});
