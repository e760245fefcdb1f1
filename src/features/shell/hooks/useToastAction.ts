import { useAction } from '@/api';
import { showToast } from '@/components/ui';
import { useFailureText } from '@/i18n';

import type { Action } from '@/api';

/** `useAction` for a control with no room for an error: a failure shows as a toast. */
export function useToastAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const failureText = useFailureText();
  return useAction(work, failure => showToast(failureText(failure), 'error'));
}
