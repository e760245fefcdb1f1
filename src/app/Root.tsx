import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { useIsSavedContentDrawn } from '@/api';
import { ConfirmProvider, Header, ToastHost } from '@/components/ui';
import { useDevice } from '@/device';
import { followViewer } from '@/features/session';
import { ErrorBoundary } from '@/features/shell';
import { AppNavigator } from '@/navigation';

import type { ReactElement } from 'react';

function ViewerFollower(): null {
  const isDrawn = useIsSavedContentDrawn();
  useEffect(() => (isDrawn ? followViewer() : undefined), [isDrawn]);
  return null;
}

export function Root(): ReactElement {
  const { t } = useTranslation();
  const { hideSplash } = useDevice();
  return (
    <ConfirmProvider>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary header={<Header title={t('common.appName')} />} onError={hideSplash}>
        <AppNavigator />
      </ErrorBoundary>
      <ToastHost />
      <ViewerFollower />
    </ConfirmProvider>
  );
}
