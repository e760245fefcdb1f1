import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { useHasUnread } from '../hooks/useHasUnread';

import type { ReactElement } from 'react';

export function ChatsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasUnread = useHasUnread();
  return (
    <IconButton
      icon={MessageCircle}
      label={t('chat.name')}
      count={hasUnread ? 'some' : 0}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
