import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Guidance, Page } from '@/components/ui';
import { useMemberId } from '@/features/session';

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
  const Header = isTabRoot ? TabHeader : StackHeader;
  const header = <Header title={t(gate?.title ?? 'common.appName')} />;

  if (!gate || passes(gate)) {
    return <ErrorBoundary header={header}>{children}</ErrorBoundary>;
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
          />
        )}
      </Page>
    </>
  );
}
