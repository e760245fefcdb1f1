import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useFaultText } from '@/i18n';
import { space } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../basics/useAnnouncement';
import { Row } from '../layout/Flex';

import type { ReactElement } from 'react';

/** Why an input was refused, translated and announced; nothing while there is no fault. */
export function FaultLine({ fault }: { fault?: string | null }): ReactElement | null {
  const faultText = useFaultText();
  const text = typeof fault === 'string' ? faultText(fault) : undefined;
  useAnnouncement(text);
  return text ? (
    <Row role="alert" gap="xs" top>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size="xs" color="red" />
      </View>
      <Text variant="small" color="red" fill>
        {text}
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({ icon: { paddingTop: space.xxs } });
