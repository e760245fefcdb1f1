import { asOf } from '@duocmua/domain/experts';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import { Loaded } from '@/components/ui';
import { StackHeader } from '@/features/shell';
import { useNow } from '@/hooks/useNow';

import { AnswerForm } from '../components/AnswerForm';
import { questionById } from '../services/sources';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function AnswerScreen({ route }: ScreenProps<'Answer'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const question = useRead(questionById, route.params.questionId);
  return (
    <>
      <StackHeader title={t('experts.answer.title')} />
      <Loaded state={question}>
        {stored => <AnswerForm key={stored.id} question={asOf(stored, now)} />}
      </Loaded>
    </>
  );
}
