import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { MenuGroup } from './MenuGroup';

import type { ReactElement } from 'react';

export function EditorToolsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('shell.editorTools')} />
      <Page>
        <MenuGroup section="articles" title={t('shell.menu.articles')} />
        <MenuGroup section="prices" title={t('shell.menu.prices')} />
        <MenuGroup section="community" title={t('shell.menu.community')} />
      </Page>
    </>
  );
}
