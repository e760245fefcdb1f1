export const MAX_BLOCKS = 500;

/** `blocks/{id}`, which only the one who blocks reads. */
export type Block = {
  id: string;
  userId: string;
  blockedId: string;
  blockedName: string;
  blockedAvatarUrl: string | null;
  createdAt: number;
};

export function blockId(userId: string, blockedId: string): string {
  return `${userId}_${blockedId}`;
}
