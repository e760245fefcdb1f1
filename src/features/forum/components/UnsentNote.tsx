import { useTranslation } from 'react-i18next';

import { OutboxNote } from '@/features/outbox';
import { useAppNavigation } from '@/features/shell';

import { replyQueue } from '../services/replyQueue';

import type { ReactElement } from 'react';

/** Leads back to replies that haven't gone, since their topic may have left the list. */
export function UnsentNote(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <OutboxNote
      outbox={replyQueue}
      textOf={(stage, count) =>
        t(stage === 'failed' ? 'forum.someFailed' : 'forum.someWaiting', { count })
      }
      openLabel={t('forum.openTopic')}
      onOpen={({ topicId }) => navigation.navigate('Topic', { topicId })}
    />
  );
}
