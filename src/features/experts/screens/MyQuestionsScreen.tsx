import { useTranslation } from 'react-i18next';

import { useList } from '@/api';
import { StackHeader } from '@/features/shell';

import { MyQuestionList } from '../components/MyQuestionList';
import { RefreshButton } from '../components/RefreshButton';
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
