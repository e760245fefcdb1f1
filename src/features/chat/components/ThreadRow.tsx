import { personOn, sidesOf } from '@duocmua/domain/chat';
import { dayOf, formatClock } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { putRow } from '@/api';
import { Avatar, Column, CountBadge, Row, Tappable, Text } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useAppNavigation } from '@/features/shell';
import { useFormat } from '@/i18n';
import { space } from '@/theme';

import { threadSource } from '../services/threads';

import type { Thread } from '@duocmua/domain/chat';
import type { ReactElement } from 'react';

export function ThreadRow({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [own, other] = sidesOf(thread, useMemberId());
  const { name, avatarUrl } = personOn(thread, other);
  const { lastText, lastAt } = thread;
  const unread = thread[`${own}Unread`];
  const day = dayOf(lastAt);

  function open(): void {
    putRow(threadSource, thread);
    navigation.navigate('Thread', { threadId: thread.id });
  }

  return (
    <Tappable onPress={open} style={styles.row} testID="thread-row">
      <Avatar name={name} url={avatarUrl} />
      <Column gap="xxs" fill>
        <Row>
          <Text variant="heading" numberOfLines={1} fill>
            {name ?? t('common.formerMember')}
          </Text>
          <Text variant="small" color="inkSoft">
            {day === dayOf(Date.now()) ? formatClock(lastAt) : format.day(day)}
          </Text>
        </Row>
        <Text variant="small" color="green" numberOfLines={1}>
          {thread.listingTitle}
        </Text>
        <Row>
          <Text
            variant={unread ? 'bodyMedium' : 'body'}
            color={unread ? 'ink' : 'inkSoft'}
            numberOfLines={1}
            fill
          >
            {thread.lastFrom === own ? `${t('chat.you')}: ${lastText}` : lastText}
          </Text>
          {unread > 0 && (
            <View role="img" aria-label={t('chat.unread', { count: unread })}>
              <CountBadge count={unread} />
            </View>
          )}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
