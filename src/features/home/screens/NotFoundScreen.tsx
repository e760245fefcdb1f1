import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { Guidance, Page } from '@/components/ui';
import { StackHeader, useOpenTab } from '@/features/shell';

import type { ReactElement } from 'react';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <>
      <StackHeader title={t('common.appName')} />
      <Page>
        <Guidance
          icon={Unlink}
          tone="grey"
          title={t('home.notFound.title')}
          text={t('home.notFound.text')}
          action={{ label: t('home.notFound.goHome'), onPress: () => openTab('Home') }}
        />
      </Page>
    </>
  );
}
