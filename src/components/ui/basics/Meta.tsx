import { StyleSheet } from 'react-native';

import { Row } from '../layout/Flex';

import { Icon } from './Icon';
import { Text } from './Text';

import type { ColorRole } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = { icon: LucideIcon; text: string; color?: ColorRole };

/** A small fact beside its icon: an age, a place, a count. */
export function Meta({ icon, text, color = 'inkSoft' }: Props): ReactElement {
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon icon={icon} size="xs" color={color} />
      <Text variant="small" color={color} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
