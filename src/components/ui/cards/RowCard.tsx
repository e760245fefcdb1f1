import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { radius, size, space } from '@/theme';

import { Icon } from '../basics/Icon';
import { IconDisc } from '../basics/IconDisc';
import { Text } from '../basics/Text';
import { Column, Row } from '../layout/Flex';
import { RemotePhoto } from '../media/RemotePhoto';

import { Card } from './Card';

import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  title: string;
  /** Shown on a pale tile while there is no photo. */
  icon: LucideIcon;
  /** Leave it out where rows never have photos, for a shorter card with a small disc. */
  photoUrl?: string | null;
  /** Lines under the title: a price, pills, an age. */
  children?: ReactNode;
  strip?: Tone;
  footer?: ReactNode;
  onPress?(): void;
  testID?: string;
};

export function RowCard({
  title,
  icon,
  photoUrl,
  children,
  footer,
  ...card
}: Props): ReactElement {
  return (
    <Card
      flush
      style={styles.card}
      footer={
        footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )
      }
      {...card}
    >
      <Row gap="md" style={styles.row}>
        {photoUrl === undefined ? (
          <IconDisc icon={icon} />
        ) : (
          <RemotePhoto url={photoUrl} icon={icon} style={styles.photo} />
        )}
        <Row gap="xs" fill>
          <Column gap="xs" fill>
            <Text variant="bodyMedium" numberOfLines={3}>
              {title}
            </Text>
            {children}
          </Column>
          {card.onPress && <Icon icon={ChevronRight} size="sm" color="outline" />}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.row },
  row: { padding: space.md, paddingRight: space.sm },
  footer: { marginHorizontal: -space.xs },
  photo: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.control },
});
