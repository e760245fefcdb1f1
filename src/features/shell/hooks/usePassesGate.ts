import { useHasRole, useMemberId } from '@/features/session';

import type { Gate } from '@/types/routes';

export function usePassesGate(): (gate: Gate | undefined) => boolean {
  const holds = {
    member: useMemberId() !== null,
    expert: useHasRole('expert'),
    editor: useHasRole('editor'),
  };
  return gate => !gate || holds[gate.needs];
}
