export { FORUM_LIMITS, likePath, TOPIC_SEARCH, TOPIC_VIEWS, toTopicRow } from './posts';
export type { LikeTarget, ListTopics, Reply, Topic, TopicRow, TopicView } from './posts';
