import { useEffect, useMemo, useRef } from 'react';

import { useList, useRead } from '@/api';
import { useItemNotices } from '@/features/notices';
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
  const { id: uid, unreadNotices } = useMember();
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

  // The account is already watched, so a new notice tells of an answer at no further cost.
  const seen = useRef(unreadNotices);
  useEffect(() => {
    if (unreadNotices > seen.current) {
      refresh();
    }
    seen.current = unreadNotices;
  }, [unreadNotices, refresh]);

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
