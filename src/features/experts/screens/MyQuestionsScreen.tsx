import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { RefreshButton } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { MyQuestionList } from '../components/MyQuestionList';
import { myQuestions } from '../services/sources';

import type { ReactElement } from 'react';

export function MyQuestionsScreen(): ReactElement {
  const { t } = useTranslation();
  const questions = useList(myQuestions, null);
  return (
    <>
      <StackHeader
        title={t('experts.myQuestions')}
        actions={<RefreshButton state={questions} />}
      />
      <MyQuestionList state={questions} />
    </>
  );
}
