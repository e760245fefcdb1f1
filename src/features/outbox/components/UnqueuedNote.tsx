import { Note } from '@/components/ui';
import { useFailureText } from '@/i18n';

import type { Failure } from '@/types/loading';
import type { ReactElement } from 'react';

/** Why the phone couldn't queue something. A fault in the text is the field's to show. */
export function UnqueuedNote({
  failure,
}: {
  failure: Failure | null;
}): ReactElement | null {
  const failureText = useFailureText();
  return failure && failure.kind !== 'invalid' ? (
    <Note tone="red" text={failureText(failure)} />
  ) : null;
}
