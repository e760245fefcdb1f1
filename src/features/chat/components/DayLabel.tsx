import { dayOf } from '@duocmua/domain/dates';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { space } from '@/theme';

import type { ReactElement } from 'react';

export function DayLabel({ time }: { time: number }): ReactElement {
  const format = useFormat();
  return (
    <Text heading centered variant="smallMedium" color="inkSoft" style={styles.day}>
      {format.day(dayOf(time))}
    </Text>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: space.sm, paddingBottom: space.md },
});
