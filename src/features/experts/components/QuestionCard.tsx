import Sprout from 'lucide-react-native/icons/sprout';

import { AuthorLine, Card, Pill, Row, Text } from '@/components/ui';
import { PhotoGallery } from '@/features/photos';
import { useMemberId } from '@/features/session';
import { joinFacts, useFormat } from '@/i18n';

import { AttachedDiagnosis } from './AttachedDiagnosis';
import { StatePill } from './StatePill';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

export function QuestionCard({ question }: { question: Question }): ReactElement {
  const format = useFormat();
  const isAsker = useMemberId() === question.askerId;
  return (
    <Card>
      {!isAsker && (
        <AuthorLine
          author={{
            authorName: question.askerName,
            authorAvatarUrl: question.askerAvatarUrl,
            authorIsExpert: false,
          }}
          detail={joinFacts(format.place(question.place), format.age(question.createdAt))}
        />
      )}
      <Row wrap>
        <Pill icon={Sprout} label={format.crop(question.crop)} />
        <StatePill state={question.state} />
      </Row>
      <Text selectable>{question.text}</Text>
      <PhotoGallery urls={question.photoUrls} small={isAsker} />
      {question.diagnosis && <AttachedDiagnosis summary={question.diagnosis} />}
    </Card>
  );
}
