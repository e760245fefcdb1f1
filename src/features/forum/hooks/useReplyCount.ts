import { useEffect } from 'react';

import { refreshSources } from '@/api';

import { countReplies, isCounted } from '../services/thread';
import { patchTopicRows, topicSource } from '../services/topics';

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

  useEffect(() => {
    patchTopicRows(id, row =>
      row.replyCount === replyCount && row.likeCount === likeCount
        ? row
        : { ...row, likeCount, replyCount },
    );
  }, [id, likeCount, replyCount]);

  return replyCount;
}
