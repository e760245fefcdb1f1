import { isOnSale } from '@duocmua/domain/market';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button, Note } from '@/components/ui';
import { useContact } from '@/features/chat';
import { useNow } from '@/hooks/useNow';

import type { ListingRow } from '@duocmua/domain/market';
import type { ReactElement } from 'react';

export function ContactButton({ listing }: { listing: ListingRow }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const contact = useContact(listing);
  return isOnSale(listing, now) ? (
    <Button
      icon={MessageCircle}
      label={t('market.contact')}
      busy={contact.isBusy}
      onPress={contact.run}
    />
  ) : (
    <Note tone="grey" text={t('chat.fault.notOnSale')} />
  );
}
