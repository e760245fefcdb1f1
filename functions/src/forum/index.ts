import { BYLINE } from '../core';

import { likeWritten } from './likes';
import { listTopics } from './listTopics';
import { replyWritten } from './replyWritten';
import { topicWritten } from './topicWritten';

import type { Feature, PersonLink } from '../core';

const AUTHOR: PersonLink = {
  ...BYLINE,
  exported: true,
  purge: { blank: [] },
  photos: ['photoUrls'],
};

export const forum: Feature = {
  callables: [listTopics],
  triggers: { topicWritten, replyWritten, likeWritten },
  holdings: [
    { collection: 'topics', links: [AUTHOR] },
    { collection: 'replies', links: [AUTHOR] },
    { collection: 'likes', links: [{ user: 'userId', exported: true, purge: 'delete' }] },
  ],
};
