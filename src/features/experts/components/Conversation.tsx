import { mayFollowUp } from '@duocmua/domain/experts';
import { excerpt } from '@duocmua/domain/text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Failed,
  FixedPage,
  Note,
  PagedList,
  SectionTitle,
  wholeList,
} from '@/components/ui';
import { useMember } from '@/features/session';

import { useLatestInView } from '../hooks/useLatestInView';
import { useMove } from '../hooks/useMove';

import { AskerView } from './AskerView';
import { ExpertView } from './ExpertView';
import { FollowUpBox } from './FollowUpBox';
import { FollowUpCard } from './FollowUpCard';
import { UnsentFollowUp } from './UnsentFollowUp';

import type { ListState } from '@/types/loading';
import type { FollowUp, Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

type Props = { question: Question; followUps: ListState<FollowUp> };

const EXCERPT_LENGTH = 90;

const renderRow = (followUp: FollowUp): ReactElement => (
  <FollowUpCard followUp={followUp} />
);

export function Conversation({ question, followUps }: Props): ReactElement {
  const { t } = useTranslation();
  const uid = useMember().id;
  const claim = useMove('claimQuestion', question.id);
  const { list, showLatest, expectOwn } = useLatestInView(followUps);
  const isAsker = uid === question.askerId;
  const takesPart = mayFollowUp(question, uid, Date.now());
  const latest = followUps.rows.at(-1);
  // The messages lie below the fold, so one that awaits a reply is shown on top too.
  const awaitsReply =
    takesPart &&
    latest &&
    latest.authorId !== uid &&
    latest.createdAt > (question.revisedAt ?? question.answeredAt ?? 0);

  return (
    <FixedPage
      footer={
        takesPart ? (
          <FollowUpBox questionId={question.id} onSent={expectOwn} />
        ) : (
          question.state === 'open' && <Button {...claim} />
        )
      }
    >
      <PagedList
        ref={list}
        state={wholeList(followUps, followUps.rows)}
        renderRow={renderRow}
        skeleton={{ count: 1 }}
        empty={null}
        header={
          <>
            {!takesPart && <UnsentFollowUp questionId={question.id} />}
            {awaitsReply && (
              <Note
                tone="blue"
                icon={MessageCircle}
                title={t('experts.followUp.from', {
                  name: latest.authorName ?? t('common.formerMember'),
                })}
                text={excerpt(latest.text, EXCERPT_LENGTH) || t('photos.label')}
                action={{ label: t('experts.followUp.show'), onPress: showLatest }}
              />
            )}
            {isAsker ? (
              <AskerView question={question} />
            ) : (
              <ExpertView question={question} />
            )}
            {latest && <SectionTitle title={t('experts.followUp.title')} />}
            {followUps.moreFailure && <Failed compact failure={followUps.moreFailure} />}
            {followUps.hasMore && (
              <Button
                variant="link"
                label={t('experts.followUp.earlier')}
                busy={followUps.isLoadingMore}
                onPress={followUps.loadMore}
              />
            )}
          </>
        }
      />
    </FixedPage>
  );
}
