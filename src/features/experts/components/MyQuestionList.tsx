import Asking from 'lucide-react-native/icons/message-circle-question-mark';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';

import { useLocal } from '@/api';
import { Guidance, InviteCard, PagedList } from '@/components/ui';
import { useOnNotice } from '@/features/notices';
import { useAppNavigation } from '@/features/shell';

import { diagnosedPhotos } from '../services/diagnosedPhotos';

import { QuestionRow } from './QuestionRow';
import { UnsentQuestion } from './UnsentQuestion';

import type { ListState } from '@/types/loading';
import type { Question } from '@duocmua/domain/experts';
import type { ReactElement, ReactNode } from 'react';

type Props = { state: ListState<Question>; title?: string; children?: ReactNode };

const renderRow = (question: Question): ReactElement => (
  <QuestionRow question={question} />
);

export function MyQuestionList({ state, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const handedOff = useLocal(diagnosedPhotos);
  useOnNotice(() => {
    if (state.rows.some(question => question.openFrom !== null)) {
      state.refresh();
    }
  });
  return (
    <PagedList
      state={state}
      renderRow={renderRow}
      sectionOf={title ? () => title : undefined}
      header={
        <>
          {children}
          <InviteCard
            icon={Asking}
            title={t('experts.ask')}
            text={t('experts.invite')}
            onPress={() => navigation.navigate('Ask')}
          />
          <UnsentQuestion />
          {handedOff?.map(({ diagnosisId }) => (
            <UnsentQuestion key={diagnosisId} diagnosisId={diagnosisId} />
          ))}
        </>
      }
      empty={
        <Guidance icon={Sprout} title={t('experts.none')} text={t('experts.noneText')} />
      }
    />
  );
}
