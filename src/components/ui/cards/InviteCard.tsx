import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Column } from '../layout/Flex';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = { icon: LucideIcon; title: string; text?: string; onPress(): void };

/** A list's main action. It heads the list, so that no floating button covers a row. */
export function InviteCard({ icon, title, text, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.card}>
      <View style={styles.disc}>
        <Icon icon={icon} />
      </View>
      <Column gap="none" fill>
        <Text variant="title" color="onBrand">
          {title}
        </Text>
        {text ? (
          <Text variant="small" color="onBrandSoft">
            {text}
          </Text>
        ) : null}
      </Column>
      <Icon icon={ChevronRight} color="onBrand" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
  disc: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.card },
});
