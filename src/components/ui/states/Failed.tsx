import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useFailureText } from '@/i18n';

import { useAnnouncement } from '../basics/useAnnouncement';

import { FAILURE_LOOKS } from './failureLooks';
import { Guidance } from './Guidance';
import { WayOut } from './WayOut';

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
  const wayOut = useContext(WayOut);
  const retry = onRetry && { label: t('common.retry'), onPress: onRetry };
  const isFinal = ['notFound', 'denied', 'invalid'].includes(failure.kind);
  const [action, link] = isFinal && wayOut && !compact ? [wayOut, retry] : [retry];
  useAnnouncement(headline);
  return (
    <Guidance
      {...FAILURE_LOOKS[failure.kind]}
      title={headline}
      text={reason === headline ? t(`failure.advice.${failure.kind}`) : reason}
      action={action}
      link={link}
      compact={compact}
    />
  );
}
