import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { MOST_COUNTED, useUnreadThreads } from '../hooks/useUnreadThreads';

import type { ReactElement } from 'react';

export function ChatsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unread = useUnreadThreads();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.name')}
      count={unread}
      orMore={unread === MOST_COUNTED}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
