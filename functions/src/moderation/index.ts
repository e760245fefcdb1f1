import { sweepJob } from '../core';

import { actRecorded } from './audit';
import { blockWritten } from './blocks';
import { findMembers, getMember } from './findMembers';
import { FLOOD_COUNTS } from './flood';
import { holdings } from './holdings';
import { memberRenamed } from './names';
import { reviewPost } from './reviewPost';
import { setBanned, setExpert } from './standing';
import { reportWritten, watchPosts, watchSending } from './triggers';

import type { Feature } from '../core';

export { recordAct } from './audit';
export { ownerOf, readCard } from './findMembers';
export { changeRole } from './standing';

export const moderation: Feature = {
  callables: [reviewPost, findMembers, getMember, setExpert, setBanned],
  triggers: {
    reportWritten,
    blockWritten,
    actRecorded,
    memberRenamed,
    watchTopics: watchPosts('topic'),
    watchReplies: watchPosts('reply'),
    watchListings: watchPosts('listing'),
    watchQuestions: watchSending('questions'),
    watchFollowUps: watchSending('followUps'),
    watchMessages: watchSending('messages', 'threads/{threadId}/messages/{id}'),
  },
  jobs: { sweepFloodCounts: sweepJob(FLOOD_COUNTS) },
  holdings,
};
