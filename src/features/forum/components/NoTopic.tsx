import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';

import { Guidance, Loaded, Page } from '@/components/ui';
import { useOpenTab } from '@/features/shell';

import { QueuedReplyCard } from './QueuedReplyCard';

import type { TopicState } from '../hooks/useTopic';
import type { QueuedReply } from '../services/replyQueue';
import type { ReactElement } from 'react';

type Props = { state: TopicState; queued: QueuedReply[] };

/** A topic that is loading, out of reach or gone. What the user wrote to it is still shown. */
export function NoTopic({ state, queued }: Props): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const gone = (
    <Guidance
      compact={queued.length > 0}
      icon={MessageCircleOff}
      tone="grey"
      title={t('forum.gone')}
      text={t('forum.goneText')}
      action={{ label: t('forum.seeOthers'), onPress: () => openTab('Forum') }}
    />
  );
  return (
    <Page refresh={state}>
      <Loaded compact state={state} missing={gone} skeleton={{ count: 2, height: 180 }}>
        {() => null}
      </Loaded>
      {queued.map(reply => (
        <QueuedReplyCard key={reply.id} reply={reply} />
      ))}
    </Page>
  );
}
