export { likePath, likeTargetOf } from './likes';
export type { Likeable, LikeTarget } from './likes';
export { FORUM_LIMITS, TOPIC_SEARCH, TOPIC_VIEWS, toTopicRow } from './posts';
export type { ListTopics, Reply, Topic, TopicRow, TopicView } from './posts';
export { replySchema, topicSchema } from './schemas';
