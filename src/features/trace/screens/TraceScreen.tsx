import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import { InviteCard, MenuRow, Page, RowGroup } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { CodeForm } from '../components/CodeForm';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function TraceScreen({ navigation }: ScreenProps<'Trace'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('trace.title')} />
      <Page>
        <InviteCard
          icon={ScanLine}
          title={t('trace.scan')}
          text={t('trace.scanText')}
          onPress={() => navigation.navigate('Scan')}
        />
        <CodeForm />
        <RowGroup>
          <MenuRow
            icon={Package}
            label={t('trace.myBatches')}
            detail={t('trace.myBatchesText')}
            onPress={() => navigation.navigate('MyBatches')}
          />
        </RowGroup>
      </Page>
    </>
  );
}
