import { formatDay, formatMoment } from '@duocmua/domain/dates';
import { purgeDay } from '@duocmua/domain/privacy';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { useNow } from '@/hooks/useNow';

import type { Member } from '@duocmua/domain/accounts';
import type { ReactElement } from 'react';

/** Says that the account is banned, paused or about to be deleted; otherwise nothing. */
export function StandingNotes({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { banned, deletionRequestedAt } = member;
  const pausedUntil = member.pausedUntil ?? 0;
  const isPaused = useNow() < pausedUntil;
  return (
    <>
      {banned && (
        <Note
          tone="red"
          title={t('account.standing.banned')}
          text={t('account.standing.bannedEffect')}
          action={{ label: t('legal.contact'), onPress: () => navigate('About') }}
        />
      )}
      {isPaused && !banned && (
        <Note
          tone="amber"
          text={t('failure.paused', { until: formatMoment(pausedUntil) })}
        />
      )}
      {deletionRequestedAt !== null && (
        <Note
          tone="amber"
          text={t('privacy.pending.due', {
            day: formatDay(purgeDay(deletionRequestedAt)),
          })}
          action={{
            label: t('account.standing.seeRequest'),
            onPress: () => navigate('MyData'),
          }}
        />
      )}
    </>
  );
}
