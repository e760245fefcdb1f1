import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones } from '@/theme';

import { Column } from '../layout/Flex';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

import type { Action } from './types';
import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

const ICONS: Record<Tone, LucideIcon> = {
  green: Info,
  blue: Info,
  grey: Info,
  amber: TriangleAlert,
  red: CircleAlert,
};

type Props = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
};

export function Note({
  text,
  title,
  tone = 'green',
  icon = ICONS[tone],
  action,
}: Props): ReactElement {
  const { pale, soft } = tones[tone];
  useAnnouncement(tone === 'red' ? text : undefined);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: pale, borderColor: soft }]}
    >
      <Icon icon={icon} size="sm" color={tone} />
      <Column gap="xxs" fill>
        {title ? (
          <Text variant="smallStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" color={tone}>
          {text}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <Text variant="smallStrong" color={tone} style={styles.link}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  action: { justifyContent: 'center', marginTop: -space.sm, marginBottom: -space.md },
  link: { textDecorationLine: 'underline' },
});
