import { useConfirm } from '@/components/ui';

import { useToastAction } from './useToastAction';

import type { Action } from '@/api';
import type { ConfirmRequest } from '@/components/ui';

/** Does nothing unless the user agrees to `question`. */
export function useConfirmedAction<Args extends unknown[]>(
  question: ConfirmRequest,
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const confirm = useConfirm();
  return useToastAction(async (...args: Args) => {
    if (await confirm(question)) {
      await work(...args);
    }
  });
}
