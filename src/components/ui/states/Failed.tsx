import { useTranslation } from 'react-i18next';

import { useFailureText } from '@/i18n';

import { useAnnouncement } from '../basics/useAnnouncement';

import { FAILURE_LOOKS } from './failureLooks';
import { Guidance } from './Guidance';

import type { Failure } from '@/types/loading';
import type { ReactElement } from 'react';

type Props = {
  failure: Failure;
  onRetry?(): void;
  /** The screen's own words, such as "No forecast available". The reason moves below. */
  title?: string;
  compact?: boolean;
};

export function Failed({ failure, onRetry, title, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const kindText = t(`failure.${failure.kind}`);
  const reason = failureText(failure);
  const headline = title ?? kindText;
  useAnnouncement(headline);
  return (
    <Guidance
      {...FAILURE_LOOKS[failure.kind]}
      title={headline}
      text={reason === headline ? t(`failure.advice.${failure.kind}`) : reason}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      compact={compact}
    />
  );
}
