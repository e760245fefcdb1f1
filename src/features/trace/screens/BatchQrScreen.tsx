import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/features/shell';

import { FoundBatch } from '../components/FoundBatch';
import { QrPage } from '../components/QrPage';
import { useLookup } from '../hooks/useLookup';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function BatchQrScreen({ route }: ScreenProps<'BatchQr'>): ReactElement {
  const { t } = useTranslation();
  const lookup = useLookup(route.params.code);
  return (
    <>
      <StackHeader title={t('trace.qr.title')} />
      <FoundBatch state={lookup}>{trace => <QrPage trace={trace} />}</FoundBatch>
    </>
  );
}
