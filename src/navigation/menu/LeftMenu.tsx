import { useDrawerStatus } from '@react-navigation/drawer';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, LanguageChoice, Page } from '@/components/ui';
import { AccountPanel, MenuHeader } from '@/features/account';

import { MenuGroup } from './MenuGroup';

import type { ReactElement } from 'react';

const SLIDE_OUT_MS = 500;

function useIsOnScreen(isOpen: boolean): boolean {
  const [lingers, setLingers] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLingers(isOpen), isOpen ? 0 : SLIDE_OUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);
  return isOpen || lingers;
}

// The menu closes just as the chosen screen is being drawn, and mustn't render along with it.
const MenuContent = memo(function Content(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MenuHeader />
      <Page>
        <AccountPanel />
        <MenuGroup section="work" />
        <MenuGroup section="mine" title={t('shell.menu.mine')} />
        <MenuGroup section="account" title={t('shell.menu.account')} />
        <MenuGroup section="about" title={t('shell.menu.about')} />
        <LanguageChoice />
      </Page>
    </>
  );
});

/** A closed drawer only moves aside, where a screen reader or the Tab key would still find it. */
export function LeftMenu(): ReactElement | null {
  const isOpen = useDrawerStatus() === 'open';
  if (!useIsOnScreen(isOpen)) {
    return null;
  }
  return (
    <Column fill gap="none" role="navigation" aria-hidden={!isOpen}>
      <MenuContent />
    </Column>
  );
}
