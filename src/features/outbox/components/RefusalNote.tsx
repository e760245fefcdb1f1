import { useTranslation } from 'react-i18next';

import { Button, Note, Row } from '@/components/ui';
import { useFailureText } from '@/i18n';

import type { Failure } from '@/types/loading';
import type { ReactElement } from 'react';

type Props = {
  failure: Failure;
  /** The rules give no reason, so this says why they refuse an account in good standing. */
  deniedText: string;
  onDelete(): void;
  onRetry(): void;
};

/** Why something queued didn't go, and what can be done about it. */
export function RefusalNote({
  failure,
  deniedText,
  onDelete,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const isUnexplained = failure.kind === 'denied' && !failure.fault;
  return (
    <>
      <Note tone="red" text={isUnexplained ? deniedText : failureText(failure)} />
      <Row>
        <Button
          fill
          small
          variant="dangerLink"
          label={t('common.delete')}
          onPress={onDelete}
        />
        <Button
          fill
          small
          variant="outlined"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </Row>
    </>
  );
}
