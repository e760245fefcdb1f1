import { mayAnswer } from '@duocmua/domain/experts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { AuthorLine, Button, Card, Meta, Row, Text } from '@/components/ui';
import { useMember } from '@/features/session';
import { useAppNavigation } from '@/features/shell';
import { useFormat } from '@/i18n';

import { useMove } from '../hooks/useMove';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

export function AnswerCard({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const uid = useMember().id;
  const { id, answeredAt, revisedAt } = question;
  const close = useMove('closeQuestion', id);
  const markFinal = useMove('markAnswerFinal', id);

  return answeredAt === null ? null : (
    <Card strip="green">
      <AuthorLine
        author={{
          authorName: question.expertName,
          authorAvatarUrl: question.expertAvatarUrl,
          authorIsExpert: true,
        }}
        detail={
          revisedAt
            ? t('experts.answer.revised', { age: format.age(revisedAt) })
            : format.age(answeredAt)
        }
      />
      <Text selectable>{question.answer}</Text>
      {question.isFinal && (
        <Meta icon={CircleCheck} color="green" text={t('experts.answer.final')} />
      )}
      {question.state === 'answered' && uid === question.askerId && (
        <Button {...close} icon={CircleCheck} variant="outlined" />
      )}
      {mayAnswer(question, uid, Date.now()) && (
        <Row>
          <Button
            label={t('common.edit')}
            variant="outlined"
            onPress={() => navigation.navigate('Answer', { questionId: id })}
          />
          <Button {...markFinal} fill />
        </Row>
      )}
    </Card>
  );
}
