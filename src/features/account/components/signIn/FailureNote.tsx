import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useFailureText } from '@/i18n';

import type { Failure } from '@/types/loading';
import type { ReactElement } from 'react';

/** The server's own reason says what to do next; any other failure gets its kind's advice. */
export function FailureNote({
  failure,
}: {
  failure: Failure | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();
  if (!failure) {
    return null;
  }
  return failure.fault ? (
    <Note tone="red" text={failureText(failure)} />
  ) : (
    <Note
      tone="red"
      title={failureText(failure)}
      text={t(`failure.advice.${failure.kind}`)}
    />
  );
}
