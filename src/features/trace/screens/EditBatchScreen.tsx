import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/features/shell';

import { BatchForm } from '../components/BatchForm';
import { FoundBatch } from '../components/FoundBatch';
import { useLookup } from '../hooks/useLookup';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function EditBatchScreen({ route }: ScreenProps<'EditBatch'>): ReactElement {
  const { t } = useTranslation();
  const lookup = useLookup(route.params.code);
  return (
    <>
      <StackHeader title={t('trace.editBatch')} />
      <FoundBatch state={lookup} ownerOnly>
        {trace => <BatchForm key={trace.id} trace={trace} />}
      </FoundBatch>
    </>
  );
}
