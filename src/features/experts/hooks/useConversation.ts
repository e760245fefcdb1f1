import { useMemo } from 'react';

import { useList, useRead } from '@/api';
import { useItemNotices, useOnNotice } from '@/features/notices';
import { useMember } from '@/features/session';
import { useStableCallback } from '@/hooks/useStableCallback';

import { followUpsOf, questionById } from '../services/sources';

import type { ListState, ReadState } from '@/types/loading';
import type { FollowUp, Question } from '@duocmua/domain/experts';

type Conversation = {
  question: ReadState<Question | null>;
  /** The oldest first, and further pages are earlier ones. It refreshes the question too. */
  followUps: ListState<FollowUp>;
};

export function useConversation(questionId: string): Conversation {
  const uid = useMember().id;
  const question = useRead(questionById, questionId);
  const followUps = useList(followUpsOf, questionId);
  const rows = useMemo(() => [...followUps.rows].reverse(), [followUps.rows]);
  const refresh = useStableCallback(() => {
    question.refresh();
    followUps.refresh();
  });

  useItemNotices(questionId, {
    awaitsAnswer: uid === question.data?.askerId || uid === question.data?.expertId,
  });
  useOnNotice(refresh);

  return {
    question,
    followUps: {
      ...followUps,
      rows,
      refresh,
      failure: followUps.failure ?? question.failure,
    },
  };
}
