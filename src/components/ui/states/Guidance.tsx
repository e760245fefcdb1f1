import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button } from '../basics/Button';
import { IconDisc } from '../basics/IconDisc';
import { Text } from '../basics/Text';
import { Card } from '../cards/Card';
import { Column, Row } from '../layout/Flex';

import type { Action } from '../basics/types';
import type { Tone } from '@/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

type Props = {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  text?: string;
  tone?: Tone;
  action?: Action;
  link?: Action;
  /** A short card, for one part of a page. */
  compact?: boolean;
  children?: ReactNode;
};

/** Stands where content would be: an empty list, a prompt to sign in, a dead end. */
export function Guidance({
  icon,
  title,
  text,
  tone,
  action,
  link,
  compact,
  children,
}: Props): ReactElement {
  const buttons = (action || link) && (
    <Column gap="xs" style={!compact && styles.buttons}>
      {action && (
        <Button {...action} variant={compact ? 'outlined' : 'filled'} small={compact} />
      )}
      {link && <Button {...link} variant="link" small={compact} />}
    </Column>
  );
  const words = (
    <Column gap={compact ? 'none' : 'xs'} fill={compact}>
      <Text heading variant={compact ? 'heading' : 'title'} centered={!compact}>
        {title}
      </Text>
      {text ? (
        <Text variant={compact ? 'small' : 'body'} color="inkSoft" centered={!compact}>
          {text}
        </Text>
      ) : null}
    </Column>
  );
  return compact ? (
    <Card>
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} />
        {words}
      </Row>
      {children}
      {buttons}
    </Card>
  ) : (
    <Column gap="lg" style={styles.whole}>
      <View style={styles.disc}>
        <IconDisc icon={icon} tone={tone} size="xl" />
      </View>
      {words}
      {children}
      {buttons}
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  disc: { alignSelf: 'center' },
  buttons: { marginTop: space.sm },
});
