import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsFirstDraw } from '@/hooks/useIsFirstDraw';
import { space } from '@/theme';

import { Chip } from './Chip';
import { useChosenInView } from './useChosenInView';

import type { Option } from '../basics/types';
import type { ReactElement, ReactNode } from 'react';

type Props<Value extends string> = {
  /** What is being filtered, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** Null is "All", which comes first. */
  value: Value | null;
  onChange(value: Value | null): void;
  /** Before the choices: a sort chip. */
  leading?: ReactNode;
  /** Reaches the screen's edges from inside a page's gutter. */
  bleed?: boolean;
};

const IN_VIEW = 4;

/** A filter that scrolls sideways. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  leading,
  bleed,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { scroller, trackItem } = useChosenInView(value);
  const drawn = useIsFirstDraw() ? options.slice(0, IN_VIEW) : options;
  return (
    <View role="radiogroup" aria-label={label} style={bleed && styles.bleed}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {leading}
        <Chip
          role="radio"
          label={t('common.all')}
          selected={value === null}
          onPress={() => onChange(null)}
        />
        {drawn.map(({ value: own, ...face }) => (
          <Chip
            key={own}
            {...face}
            role="radio"
            selected={own === value}
            onPress={() => onChange(own)}
            onLayout={trackItem(own)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
