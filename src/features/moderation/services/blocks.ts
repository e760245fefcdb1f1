import { fault } from '@duocmua/domain/faults';
import { blockId, MAX_BLOCKS } from '@duocmua/domain/moderation';

import {
  createDoc,
  currentMember,
  currentViewer,
  defineSource,
  FailureError,
  fetchPage,
  ownRows,
  patchRow,
  refreshSources,
  removeDoc,
  serverTime,
} from '@/api';
import { patchAccount } from '@/features/session';

import type { Block, Person } from '@duocmua/domain/moderation';

export const myBlocks = defineSource({
  name: 'blocks',
  scope: 'personal',
  fetch: (_args: null, cursor) => fetchPage<Block>(ownRows('blocks', 'userId'), cursor),
});

/** The server copies a block into the account record a moment later, and screens needn't wait. */
function showAtOnce(userId: string, blockedId: string, isBlocked: boolean): void {
  const others = (currentViewer().account?.blockedIds ?? []).filter(
    id => id !== blockedId,
  );
  patchAccount(userId, { blockedIds: isBlocked ? [...others, blockedId] : others });
}

export async function block(
  blockedId: string,
  { name, avatarUrl }: Person,
): Promise<void> {
  const { id: userId, blockedIds = [] } = currentMember();
  if (blockedIds.length >= MAX_BLOCKS) {
    throw new FailureError(
      'rateLimited',
      fault('moderation.fault.blocksFull', { max: MAX_BLOCKS }),
    );
  }
  await createDoc(
    `blocks/${blockId(userId, blockedId)}`,
    {},
    {
      userId,
      blockedId,
      blockedName: name,
      blockedAvatarUrl: avatarUrl,
      createdAt: serverTime(),
    },
  );
  showAtOnce(userId, blockedId, true);
  refreshSources(myBlocks);
}

export async function unblock(blockedId: string): Promise<void> {
  const userId = currentMember().id;
  const id = blockId(userId, blockedId);
  await removeDoc(`blocks/${id}`);
  showAtOnce(userId, blockedId, false);
  await patchRow(myBlocks, id, () => null);
}
