import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/features/shell';

import { BatchForm } from '../components/BatchForm';

import type { ReactElement } from 'react';

export function NewBatchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('trace.newBatch')} />
      <BatchForm />
    </>
  );
}
