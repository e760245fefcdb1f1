import { TOPIC_SEARCH } from '@duocmua/domain/forum';

import {
  call,
  changeLocal,
  createDoc,
  defineSource,
  fetchById,
  patchRow,
  patchValue,
  putValue,
  refreshSources,
  removeDoc,
  serverTime,
} from '@/api';
import { defineSearch } from '@/features/search';

import { newPost } from './newPost';

import type { LocalValue } from '@/api';
import type { ListTopics, Topic, TopicRow } from '@duocmua/domain/forum';

/** `seenReplies` is what the topic's own screen counted, queued replies included. */
export type ListedTopic = TopicRow & { seenReplies?: number };

export const topicList = defineSource({
  name: 'topics',
  scope: 'personal',
  keep: 8,
  fetch: (filter: Omit<ListTopics['input'], 'cursor'>, cursor) =>
    call<ListTopics>('listTopics', { ...filter, cursor }),
});

export const topicSearch = defineSearch(TOPIC_SEARCH);

export const topicSource = defineSource({
  name: 'topic',
  scope: 'personal',
  fetch: (id: string) => fetchById<Topic>('topics', id),
});

/** The row last tapped, which stands in for its topic until the whole body comes. */
export const openedRow: LocalValue<ListedTopic | null> = {
  name: 'openedTopic',
  scope: 'personal',
  initial: null,
};

export function handOver(row: TopicRow): void {
  Promise.allSettled([
    changeLocal(openedRow, () => row),
    patchValue(topicSource, row.id, saved => ({
      ...row,
      body: saved?.body ?? row.excerpt,
    })),
  ]);
}

export async function patchTopicRows(
  id: string,
  change: (row: ListedTopic) => ListedTopic | null,
): Promise<void> {
  await Promise.all([patchRow(topicList, id, change), patchRow(topicSearch, id, change)]);
}

export async function postTopic(
  id: string,
  content: Pick<Topic, 'crop' | 'title' | 'body' | 'photoUrls'>,
): Promise<string> {
  const fixed = { ...newPost(), replyCount: 0 };
  await createDoc(`topics/${id}`, content, {
    ...fixed,
    createdAt: serverTime(),
    lastActivityAt: serverTime(),
  });
  const times = { createdAt: Date.now(), lastActivityAt: Date.now() };
  await putValue(topicSource, id, { id, ...content, ...fixed, ...times });
  refreshSources(topicList);
  return id;
}

export async function deleteTopic(id: string): Promise<void> {
  await removeDoc(`topics/${id}`);
  await Promise.all([patchTopicRows(id, () => null), putValue(topicSource, id, null)]);
}
