import { mayAnswer } from '@duocmua/domain/experts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useLocal } from '@/api';
import { Button, Note, Row } from '@/components/ui';
import { storedDraft } from '@/features/forms';
import { useMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { useMove } from '../hooks/useMove';
import { answerDraft } from '../services/draftNames';

import { AnswerCard } from './AnswerCard';
import { ClaimNote } from './ClaimNote';
import { QuestionCard } from './QuestionCard';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

function UnsentAnswer({
  questionId,
  onOpen,
}: {
  questionId: string;
  onOpen(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const draft = useLocal(storedDraft(answerDraft(questionId)));
  return draft ? (
    <Note
      tone="blue"
      icon={Pencil}
      text={t('experts.answer.unsent')}
      action={{ label: t('experts.answer.openDraft'), onPress: onOpen }}
    />
  ) : null;
}

export function ExpertView({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTheirs = mayAnswer(question, useMember().id, Date.now());
  const release = useMove('releaseQuestion', question.id);
  const write = (): void => navigation.navigate('Answer', { questionId: question.id });
  return (
    <>
      <ClaimNote question={question} />
      {!isTheirs && <UnsentAnswer questionId={question.id} onOpen={write} />}
      {isTheirs && question.state === 'claimed' && (
        <Row>
          <Button {...release} variant="outlined" />
          <Button label={t('experts.answer.write')} fill onPress={write} />
        </Row>
      )}
      <AnswerCard question={question} />
      <QuestionCard question={question} />
    </>
  );
}
