import { formatClock } from '@duocmua/domain/dates';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Meta, Row, Text } from '@/components/ui';
import { colors, radius, space } from '@/theme';

import { Refusal } from './Refusal';

import type { Line } from '../services/lines';
import type { ReactElement } from 'react';

type Props = Pick<Line, 'text' | 'sentAt' | 'progress' | 'failure'> & {
  id: string;
  isOwn: boolean;
};

const ICONS = {
  waiting: Clock,
  sending: Clock,
  failed: CircleAlert,
  sent: Check,
  seen: CheckCheck,
};

function Bubble({ id, text, sentAt, progress, failure, isOwn }: Props): ReactElement {
  const { t } = useTranslation();
  const soft = isOwn ? 'onBrandSoft' : 'inkSoft';
  return (
    <View style={styles.line} testID="message">
      <View accessible style={[styles.bubble, isOwn ? styles.own : styles.others]}>
        <Text selectable color={isOwn ? 'onBrand' : 'ink'}>
          {text}
        </Text>
        <Row style={styles.facts}>
          {sentAt !== null && (
            <Text variant="small" color={soft}>
              {formatClock(sentAt)}
            </Text>
          )}
          {progress && (
            <Meta
              icon={ICONS[progress]}
              color={soft}
              text={t(`chat.progress.${progress}`)}
            />
          )}
        </Row>
      </View>
      {failure && <Refusal id={id} failure={failure} />}
    </View>
  );
}

export const MessageBubble = memo(Bubble);

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  bubble: {
    maxWidth: '85%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.brand,
  },
  others: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
  },
  facts: { justifyContent: 'flex-end' },
});
