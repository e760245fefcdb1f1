import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Guidance, PagedList } from '@/components/ui';
import { OutboxNote } from '@/features/outbox';
import { StackHeader, useOpenTab } from '@/features/shell';

import { ThreadRow } from '../components/ThreadRow';
import { useInbox } from '../hooks/useInbox';
import { messageQueue } from '../services/messageQueue';

import type { ScreenProps } from '@/types/routes';
import type { Thread } from '@duocmua/domain/chat';
import type { ReactElement } from 'react';

const renderRow = (thread: Thread): ReactElement => <ThreadRow thread={thread} />;

export function ChatsScreen({ navigation }: ScreenProps<'Chats'>): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const inbox = useInbox();
  const unsent = (
    <OutboxNote
      outbox={messageQueue}
      textOf={(stage, count) => t(`chat.${stage}`, { count })}
      openLabel={t('chat.open')}
      onOpen={({ threadId }) => navigation.navigate('Thread', { threadId })}
    />
  );
  const empty = (
    <Guidance
      icon={MessageCircle}
      title={t('chat.none')}
      text={t('chat.noneText')}
      action={{ label: t('chat.browse'), onPress: () => openTab('Market') }}
    />
  );
  return (
    <>
      <StackHeader title={t('chat.name')} />
      <PagedList
        divided
        state={inbox}
        renderRow={renderRow}
        header={unsent}
        empty={empty}
      />
    </>
  );
}
