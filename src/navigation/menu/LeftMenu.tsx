import { useTranslation } from 'react-i18next';

import { Header, LanguageSwitch, Page } from '@/components/ui';

import { MenuGroup } from './MenuGroup';

import type { ReactElement } from 'react';

export function LeftMenu(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t('common.appName')} />
      <Page>
        <MenuGroup section="work" />
        <MenuGroup section="mine" title={t('shell.menu.mine')} />
        <MenuGroup section="account" title={t('shell.menu.account')} />
        <MenuGroup section="about" title={t('shell.menu.about')} />
        <LanguageSwitch />
      </Page>
    </>
  );
}
