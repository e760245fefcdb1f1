import { formatMoment } from '@duocmua/domain/dates';
import { asOf, claimEndsAt } from '@duocmua/domain/experts';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Button, Meta } from '@/components/ui';

import { useMove } from '../hooks/useMove';
import { useOpenQuestion } from '../hooks/useOpenQuestion';

import { QuestionRow } from './QuestionRow';

import type { Question, QuestionState } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

/** A question with the one thing that its expert would do next. */
export function InboxRow({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const claim = useMove('claimQuestion', question.id);
  const open = useOpenQuestion(question);
  const nextSteps: Partial<Record<QuestionState, ReactElement>> = {
    open: <Button {...claim} variant="outlined" small />,
    claimed: (
      <>
        <Meta
          icon={Clock}
          color="amber"
          text={t('experts.dueBy', { time: formatMoment(claimEndsAt(question)) })}
        />
        <Button
          label={t('experts.answer.write')}
          variant="outlined"
          small
          onPress={() => open('Answer')}
        />
      </>
    ),
  };
  return (
    <QuestionRow
      question={question}
      footer={nextSteps[asOf(question, Date.now()).state]}
    />
  );
}
