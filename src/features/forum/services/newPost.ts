import { bylineOf } from '@duocmua/domain/accounts';

import { currentMember } from '@/api';

import type { Byline } from '@duocmua/domain/accounts';
import type { Reply } from '@duocmua/domain/forum';

/** How the rules want every topic and reply to begin. */
export function newPost(): Byline & Pick<Reply, 'likeCount' | 'status' | 'hiddenReason'> {
  return {
    ...bylineOf(currentMember()),
    likeCount: 0,
    status: 'visible',
    hiddenReason: null,
  };
}
