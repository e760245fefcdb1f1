import { useTranslation } from 'react-i18next';

import { useLocal } from '@/api';
import { ChatsButton } from '@/features/chat';
import { TabHeader } from '@/features/shell';

import { MarketPane } from '../components/MarketPane';
import { marketChoice } from '../services/sources';

import type { ReactElement } from 'react';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = useLocal(marketChoice);
  return (
    <>
      <TabHeader title={t('market.name')} actions={<ChatsButton />} />
      {choice && <MarketPane {...choice} />}
    </>
  );
}
