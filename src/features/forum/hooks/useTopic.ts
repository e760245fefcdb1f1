import { useEffect, useMemo } from 'react';

import { useLocal, useRead } from '@/api';

import { openedRow, patchTopicRows, topicSource } from '../services/topics';

import { useLikeMarks } from './useLike';

import type { ReadState } from '@/types/loading';
import type { Topic, TopicRow } from '@duocmua/domain/forum';

export type TopicState = ReadState<Topic | TopicRow | null>;

/** The topic, or its row until it comes. Null when it is deleted, or hidden from this reader. */
export function useTopic(topicId: string): TopicState {
  const read = useRead(topicSource, topicId);
  const row = useLocal(openedRow);
  const data = read.data === undefined && row?.id === topicId ? row : read.data;

  useLikeMarks(
    useMemo(() => (data ? [data] : []), [data]),
    read.savedAt,
  );
  useEffect(() => {
    if (data === null) {
      patchTopicRows(topicId, () => null);
    }
  }, [data, topicId]);

  return { ...read, data };
}
