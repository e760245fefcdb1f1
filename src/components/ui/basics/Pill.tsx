import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = { label: string; tone?: Tone; icon?: LucideIcon };

/** A word for a state or a tag. It can't be pressed; a `Chip` can. */
export function Pill({ label, tone = 'green', icon }: Props): ReactElement {
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: tones[tone].pale }]}>
        {icon && <Icon icon={icon} size={14} color={tone} />}
        <Text variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its text in a column, and still centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: radius.row,
  },
  label: { flexShrink: 1 },
});
