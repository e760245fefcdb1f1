import { answerSchema, claim, QUESTION_LIMITS } from '@duocmua/domain/experts';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Button, InputField, Note, Page, showToast } from '@/components/ui';
import { useDevice } from '@/device';
import { FormPage, useDraftForm } from '@/features/forms';
import { useMember } from '@/features/session';
import { useAppNavigation, useToastAction } from '@/features/shell';

import { answerDraft } from '../services/draftNames';
import { answerQuestion, moveQuestion } from '../services/moves';

import { ClaimNote } from './ClaimNote';
import { QuestionCard } from './QuestionCard';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

/** Whatever becomes of the claim, the typed text stays here: to send after all, or to copy. */
export function AnswerForm({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clipboard } = useDevice();
  const { id, state, isFinal } = question;
  const canSend = claim(question, useMember(), Date.now()).ok && !isFinal;
  const draft = useDraftForm({
    name: answerDraft(id),
    schema: answerSchema,
    defaults: { answer: question.answer ?? '' },
    isEdit: true,
    async send({ answer }) {
      if (state === 'open') {
        await moveQuestion('claimQuestion', id);
      }
      await answerQuestion(id, answer);
    },
    onSent() {
      showToast(t('experts.answer.sent'));
      navigation.popTo('Question', { questionId: id });
    },
  });
  const copy = useToastAction(async () => {
    await clipboard.copy(draft.form.getValues('answer'));
    showToast(t('experts.answer.copied'));
  });

  const fields = (
    <>
      <ClaimNote question={question} />
      {state === 'open' && <Note tone="amber" text={t('experts.answer.unheld')} />}
      <InputField
        control={draft.form.control}
        name="answer"
        label={t('experts.answer.label')}
        placeholder={t('experts.answer.hint')}
        limit={QUESTION_LIMITS.answer.max}
        multiline
        lines={7}
      />
      <QuestionCard question={question} />
    </>
  );
  return canSend ? (
    <FormPage
      draft={draft}
      submitLabel={t(
        state === 'open' ? 'experts.answer.claimAndSend' : 'experts.answer.send',
      )}
    >
      {fields}
    </FormPage>
  ) : (
    <Page
      footer={<Button icon={Copy} label={t('common.copy')} onPress={() => copy.run()} />}
    >
      {fields}
    </Page>
  );
}
