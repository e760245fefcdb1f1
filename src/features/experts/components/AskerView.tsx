import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';

import { AnswerCard } from './AnswerCard';
import { QuestionCard } from './QuestionCard';
import { QuestionTimeline } from './QuestionTimeline';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

export function AskerView({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {question.closedBy === 'time' && question.answer === null && (
        <Note
          tone="amber"
          text={t('experts.unanswered')}
          action={{
            label: t('experts.askAgain'),
            onPress: () => navigation.navigate('Ask'),
          }}
        />
      )}
      <AnswerCard question={question} />
      <QuestionCard question={question} />
      <QuestionTimeline question={question} />
    </>
  );
}
