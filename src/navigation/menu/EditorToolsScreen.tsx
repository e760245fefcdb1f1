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
        <MenuGroup section="editor" />
      </Page>
    </>
  );
}
