import { formatClock } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconDisc, Pill, Row, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';

import { wordingOf } from '../services/wording';

import { NOTICE_LOOKS } from './noticeLooks';

import type { Notice } from '@duocmua/domain/notices';
import type { ReactElement } from 'react';

type Props = { notice: Notice; onPress(): void };

export function NoticeRow({ notice, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, body } = wordingOf(notice, t);
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <IconDisc {...NOTICE_LOOKS[notice.kind]} />
      <Column gap="xxs" fill>
        <Text variant={notice.isRead ? 'body' : 'heading'}>{title}</Text>
        {body ? (
          <Text variant="small" color="inkSoft" numberOfLines={3}>
            {body}
          </Text>
        ) : null}
        <Row spread>
          <Text variant="small" color="inkSoft">
            {formatClock(notice.createdAt)}
          </Text>
          {!notice.isRead && <Pill tone="blue" label={t('notices.unread')} />}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
});
