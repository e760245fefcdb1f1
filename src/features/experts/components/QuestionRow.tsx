import { asOf } from '@duocmua/domain/experts';
import Asking from 'lucide-react-native/icons/message-circle-question-mark';

import { RowCard, Text } from '@/components/ui';
import { joinFacts, useFormat } from '@/i18n';

import { useOpenQuestion } from '../hooks/useOpenQuestion';

import { STATE_LOOKS } from './stateLooks';
import { StatePill } from './StatePill';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement, ReactNode } from 'react';

type Props = { question: Question; footer?: ReactNode };

export function QuestionRow({ question, footer }: Props): ReactElement {
  const format = useFormat();
  const open = useOpenQuestion(question);
  const { state, text, crop, photoUrls, createdAt } = asOf(question, Date.now());
  return (
    <RowCard
      testID="question"
      title={text}
      icon={Asking}
      photoUrl={photoUrls[0] ?? null}
      strip={STATE_LOOKS[state].tone}
      footer={footer}
      onPress={() => open('Question')}
    >
      <Text variant="small" color="inkSoft">
        {joinFacts(format.crop(crop), format.age(createdAt))}
      </Text>
      <StatePill state={state} />
    </RowCard>
  );
}
