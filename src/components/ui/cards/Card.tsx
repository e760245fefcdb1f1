import { StyleSheet, View } from 'react-native';

import { colors, radius, shadow, space, tones } from '@/theme';

import { Icon } from '../basics/Icon';
import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';
import { Row } from '../layout/Flex';

import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Props = {
  children: ReactNode;
  /** A heading inside the card. */
  title?: string;
  icon?: LucideIcon;
  /** A coloured line along the top. Say the state in words as well. */
  strip?: Tone;
  onPress?(): void;
  /** Below the part that can be pressed, so that it may hold controls of its own. */
  footer?: ReactNode;
  /** No padding or gaps, for rows and photos that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({
  children,
  title,
  icon,
  strip,
  onPress,
  footer,
  flush,
  style,
  testID,
}: Props): ReactElement {
  const body = (
    <View style={!flush && [styles.body, Boolean(footer) && styles.aboveFooter]}>
      {title ? (
        <Row style={flush && styles.flushTitle}>
          {icon && <Icon icon={icon} size="sm" />}
          <Text heading variant="heading" fill>
            {title}
          </Text>
        </Row>
      ) : null}
      {children}
    </View>
  );
  return (
    <View style={[styles.card, style]} testID={testID}>
      {strip && <View style={[styles.strip, { backgroundColor: tones[strip].solid }]} />}
      {onPress ? <Tappable onPress={onPress}>{body}</Tappable> : body}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  strip: { height: 4 },
  body: { gap: space.md, padding: space.lg },
  aboveFooter: { paddingBottom: space.sm },
  flushTitle: { padding: space.lg, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
