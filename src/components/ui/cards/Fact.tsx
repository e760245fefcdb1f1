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

/** A label with its value opposite, or below when both don't fit. */
export function Fact({ label, value, icon }: Props): ReactElement {
  return (
    <Row gap="md" wrap spread accessible>
      <Row style={styles.shrink}>
        {icon && <Icon icon={icon} size="sm" />}
        <Text color="inkSoft" style={styles.shrink}>
          {label}
        </Text>
      </Row>
      <Text variant="bodyMedium" style={styles.shrink}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
