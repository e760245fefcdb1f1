import { bylineOf } from '@duocmua/domain/accounts';
import { HOUR_MS, MINUTE_MS } from '@duocmua/domain/dates';
import { likePath, likeTargetOf, TOPIC_SEARCH } from '@duocmua/domain/forum';

import { searchEntryOf } from '../../../functions/src/search';

import { drawPicture } from './pictures';
import { TOPICS } from './topics';

import type { SampleTopic } from './topics';
import type { SeedContext, Seeder } from '../context';
import type { Member } from '@duocmua/domain/accounts';
import type { Reply, Topic } from '@duocmua/domain/forum';

type Documents = Record<string, object>;

const REPLY_GAP_MS = 25 * MINUTE_MS;

/** A post as it is stored, with the likes that its count stands for. */
function stored(post: Topic | Reply, fans: Member[]): Documents {
  const { id, ...fields } = post;
  const target = likeTargetOf(post);
  const createdAt = new Date(post.createdAt);
  const activity = 'title' in post && { lastActivityAt: new Date(post.lastActivityAt) };
  const likes = fans
    .slice(0, post.likeCount)
    .map(fan => [likePath(fan.id, target), { ...target, userId: fan.id, createdAt }]);
  return {
    [`${target.collection}/${id}`]: { ...fields, ...activity, createdAt },
    ...Object.fromEntries(likes),
  };
}

async function conversation(
  { people, random, now, photo }: SeedContext,
  { crop, title, body, by, pictures = [], replies = [], expertReply }: SampleTopic,
  createdAt: number,
): Promise<Documents> {
  const growers = people.others.filter(({ crops }) => crops.includes(crop));
  const author = by ? people[by] : random.pick(growers);
  const neighbours = people.others.filter(other => other !== author);
  const postBy = (
    member: Member,
    text: string,
    turn: number,
  ): Omit<Reply, 'topicId'> => ({
    ...bylineOf(member),
    id: random.id(),
    body: text,
    photoUrls: [],
    likeCount:
      member === people.expert ? random.between(3, 7) : random.between(0, turn ? 2 : 6),
    status: 'visible',
    hiddenReason: null,
    createdAt: createdAt + turn * REPLY_GAP_MS,
  });

  const answers = [
    ...replies.map((text, index) => postBy(random.pick(neighbours), text, index + 1)),
    ...(expertReply ? [postBy(people.expert, expertReply, replies.length + 1)] : []),
  ];
  const topic: Topic = {
    ...postBy(author, body, 0),
    crop,
    title,
    photoUrls: await Promise.all(
      pictures.map(name => photo(author.id, drawPicture(name, random))),
    ),
    replyCount: answers.length,
    lastActivityAt: createdAt + answers.length * REPLY_GAP_MS,
  };
  const posts = [topic, ...answers.map(answer => ({ ...answer, topicId: topic.id }))];
  return Object.assign(
    searchEntryOf(TOPIC_SEARCH, topic, now),
    ...posts.map(post => stored(post, people.others)),
  );
}

export const seedForum: Seeder = async context => {
  const documents: Documents = {};
  for (let place = 0; place < TOPICS.length * context.scale; place += 1) {
    const createdAt = context.now - Math.round((2 + place ** 1.6) * HOUR_MS);
    Object.assign(
      documents,
      await conversation(context, TOPICS[place % TOPICS.length], createdAt),
    );
  }
  await context.setAll(documents);
};
