import { refreshSources } from '@/api';
import { useOnNotice } from '@/features/notices';

import { ownHiddenReplies, replyList } from '../services/replies';
import { topicSource } from '../services/topics';

/** An open topic's notice is read unseen, so what it announces must appear instead. */
export function useFreshOnNotice(): void {
  useOnNotice(() => refreshSources(replyList, ownHiddenReplies, topicSource));
}
