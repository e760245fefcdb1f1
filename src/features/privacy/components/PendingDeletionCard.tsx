import { formatDay, formatMoment } from '@duocmua/domain/dates';
import { cancelDeadline, purgeDay } from '@duocmua/domain/privacy';
import { useTranslation } from 'react-i18next';

import { Button, Card, Note, showToast, Timeline } from '@/components/ui';
import { useToastAction } from '@/features/shell';
import { useNow } from '@/hooks/useNow';

import { cancelDeletion } from '../services/myData';

import type { TimelineEntry } from '@/components/ui';
import type { ReactElement } from 'react';

export function PendingDeletionCard({
  requestedAt,
}: {
  requestedAt: number;
}): ReactElement {
  const { t } = useTranslation();
  const cancel = useToastAction(async () => {
    await cancelDeletion();
    showToast(t('privacy.pending.cancelled'));
  });
  const deadline = cancelDeadline(requestedAt);
  const canCancel = useNow() < deadline;
  const stages: TimelineEntry[] = [
    { id: 'asked', title: t('privacy.pending.asked'), detail: formatMoment(requestedAt) },
    {
      id: 'deadline',
      title: t('privacy.pending.deadline'),
      detail: formatMoment(deadline),
      stage: canCancel ? 'current' : 'done',
    },
    {
      id: 'purge',
      title: t('privacy.pending.purge'),
      detail: formatDay(purgeDay(requestedAt)),
      stage: 'upcoming',
    },
  ];
  return (
    <Card title={t('privacy.pending.title')} strip="amber">
      <Timeline entries={stages} />
      {canCancel ? (
        <Button
          label={t('privacy.pending.cancel')}
          busy={cancel.isBusy}
          onPress={() => cancel.run()}
        />
      ) : (
        <Note tone="amber" text={t('privacy.fault.tooLate')} />
      )}
    </Card>
  );
}
