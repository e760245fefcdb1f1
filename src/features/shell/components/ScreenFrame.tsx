import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Guidance, Page, WayOut } from '@/components/ui';
import { useMemberId } from '@/features/session';

import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePassesGate } from '../hooks/usePassesGate';

import { ErrorBoundary } from './ErrorBoundary';
import { SignInPrompt } from './SignInPrompt';
import { StackHeader } from './StackHeader';
import { TabHeader } from './TabHeader';

import type { Gate } from '@/types/routes';
import type { ReactElement } from 'react';

type Props = { gate?: Gate; isTabRoot: boolean; children: ReactElement };

/** The prompt stands in the screen's own place, so signing in returns the user to it. */
export function ScreenFrame({ gate, isTabRoot, children }: Props): ReactElement {
  const { t } = useTranslation();
  const passes = usePassesGate();
  const isGuest = useMemberId() === null;
  const navigation = useAppNavigation();
  const wayOut = isTabRoot
    ? undefined
    : { label: t('shell.leave'), onPress: () => navigation.goBack() };
  const Header = isTabRoot ? TabHeader : StackHeader;
  const header = <Header title={t(gate?.title ?? 'common.appName')} />;

  if (!gate || passes(gate)) {
    return (
      <WayOut value={wayOut}>
        <ErrorBoundary header={header}>{children}</ErrorBoundary>
      </WayOut>
    );
  }
  return (
    <>
      {header}
      <Page>
        {isGuest || gate.needs === 'member' ? (
          <SignInPrompt reason={t(gate.reason ?? 'shell.signInReason')} />
        ) : (
          <Guidance
            icon={Lock}
            tone="grey"
            title={t(`shell.onlyFor.${gate.needs}`)}
            text={t('shell.lacksRole')}
            action={wayOut}
          />
        )}
      </Page>
    </>
  );
}
