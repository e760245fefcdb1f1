import { formatMoment } from '@duocmua/domain/dates';
import { claim, claimEndsAt } from '@duocmua/domain/experts';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useMember } from '@/features/session';
import { useFaultText } from '@/i18n';

import type { Question } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

/** Tells an expert how long their claim lasts, or why they can't have one. */
export function ClaimNote({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const claimed = claim(question, useMember(), Date.now());
  if (!claimed.ok) {
    return <Note tone="grey" text={faultText(claimed.fault)} />;
  }
  return question.state === 'claimed' ? (
    <Note
      tone="amber"
      icon={Clock}
      title={t('experts.dueBy', { time: formatMoment(claimEndsAt(question)) })}
      text={t('experts.heldForYou')}
    />
  ) : null;
}
