import { useTranslation } from 'react-i18next';

import { useLocal } from '@/api';
import { Note } from '@/components/ui';
import { isDue } from '@/features/outbox';
import { useAppNavigation } from '@/features/shell';

import { replyQueue } from '../services/replyQueue';

import type { ReactElement } from 'react';

/** Leads back to replies that haven't gone, since their topic may have left the list. */
export function UnsentNote(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queue = useLocal(replyQueue) ?? [];
  const failed = queue.filter(({ stage }) => stage === 'failed');
  const hasFailed = failed.length > 0;
  const unsent = hasFailed ? failed : queue.filter(isDue);
  return unsent.length === 0 ? null : (
    <Note
      tone={hasFailed ? 'red' : 'blue'}
      text={t(hasFailed ? 'forum.someFailed' : 'forum.someWaiting', {
        count: unsent.length,
      })}
      action={{
        label: t('forum.openTopic'),
        onPress: () => navigation.navigate('Topic', { topicId: unsent[0].topicId }),
      }}
    />
  );
}
