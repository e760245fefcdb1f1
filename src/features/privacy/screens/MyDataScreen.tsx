import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { MenuRow, Page, RowGroup } from '@/components/ui';
import { useMember } from '@/features/session';
import { StackHeader } from '@/features/shell';

import { DeletionCard } from '../components/DeletionCard';
import { ExportCard } from '../components/ExportCard';
import { PendingDeletionCard } from '../components/PendingDeletionCard';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function MyDataScreen({ navigation }: ScreenProps<'MyData'>): ReactElement {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useMember();
  const isPending = deletionRequestedAt !== null;
  return (
    <>
      <StackHeader title={t('privacy.title')} />
      <Page>
        <ExportCard />
        {isPending ? (
          <PendingDeletionCard requestedAt={deletionRequestedAt} />
        ) : (
          <DeletionCard />
        )}
        <RowGroup>
          <MenuRow
            icon={ShieldCheck}
            label={t('legal.privacy')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </RowGroup>
      </Page>
    </>
  );
}
