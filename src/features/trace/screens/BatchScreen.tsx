import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { IconButton, RefreshButton } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { BatchMenu } from '../components/BatchMenu';
import { BatchRecord } from '../components/BatchRecord';
import { FoundBatch } from '../components/FoundBatch';
import { useLookup } from '../hooks/useLookup';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function BatchScreen({ route, navigation }: ScreenProps<'Batch'>): ReactElement {
  const { t } = useTranslation();
  const { code } = route.params;
  const lookup = useLookup(code);
  const found = lookup.data?.status === 'found' ? lookup.data : null;
  const actions = (
    <>
      <RefreshButton state={lookup} />
      {found?.isMine && <BatchMenu trace={found.trace} />}
      {found && !found.isMine && (
        <IconButton
          icon={Share}
          label={t('common.share')}
          onPress={() => navigation.navigate('BatchQr', { code })}
        />
      )}
    </>
  );
  return (
    <>
      <StackHeader title={t('trace.batch')} actions={actions} />
      <FoundBatch state={lookup}>
        {(trace, isMine) => <BatchRecord trace={trace} isMine={isMine} status={lookup} />}
      </FoundBatch>
    </>
  );
}
