import { useEffect, useRef } from 'react';

import { refreshSources, useLocal } from '@/api';

import { countReplies, isCounted } from '../services/thread';
import { openedRow, patchTopicRows, topicSource } from '../services/topics';

import type { Replies } from './useReplies';
import type { Topic, TopicRow } from '@duocmua/domain/forum';

const RECOUNT_AFTER_MS = 2000;

/** The topic's count with the user's own replies in it. The lists behind are kept in step. */
export function useReplyCount(topic: Topic | TopicRow, { listed, own }: Replies): number {
  const { id, likeCount, lastActivityAt } = topic;
  const replyCount = countReplies(topic, listed.rows, own);
  // More than a page has come since the topic was read, so its count can't be made up here.
  const isOutrun = listed.hasMore && !listed.rows.some(reply => isCounted(reply, topic));

  useEffect(() => {
    const timer = isOutrun
      ? setTimeout(() => refreshSources(topicSource), RECOUNT_AFTER_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isOutrun, lastActivityAt]);

  // A changed list is read again on return, so one that already agrees is left alone.
  const opened = useLocal(openedRow);
  const agrees =
    opened?.id === id &&
    opened.likeCount === likeCount &&
    (opened.seenReplies ?? opened.replyCount) === replyCount;
  const hasDiffered = useRef(false);
  useEffect(() => {
    hasDiffered.current ||= !agrees;
    if (hasDiffered.current) {
      patchTopicRows(id, row => ({ ...row, likeCount, seenReplies: replyCount }));
    }
  }, [agrees, id, likeCount, replyCount]);

  return replyCount;
}
