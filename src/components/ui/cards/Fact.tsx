import { StyleSheet } from 'react-native';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../layout/Flex';

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

type Props = {
  label: string;
  value: string;
  icon?: LucideIcon;
};

/** A label with its value opposite. */
export function Fact({ label, value, icon }: Props): ReactElement {
  return (
    <Row gap="md" top accessible>
      <Row style={styles.label}>
        {icon && <Icon icon={icon} size="sm" />}
        <Text color="inkSoft" style={styles.words}>
          {label}
        </Text>
      </Row>
      <Text variant="bodyMedium" fill style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  words: { flexShrink: 1 },
  value: { textAlign: 'right' },
});
