import { formatMoment } from '@duocmua/domain/dates';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, Row } from '@/components/ui';

import type { MemberCard } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

export function StandingPills({ member }: { member: MemberCard }): ReactElement | null {
  const { t } = useTranslation();
  const { roles, banned, pausedUntil } = member;
  const [now] = useState(Date.now);
  const isPaused = pausedUntil !== null && pausedUntil > now;
  if (roles.length === 1 && !banned && !isPaused) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {roles.includes('expert') && (
        <Pill icon={BadgeCheck} label={t('moderation.group.expert')} />
      )}
      {roles.includes('editor') && (
        <Pill tone="blue" icon={SquarePen} label={t('moderation.group.editor')} />
      )}
      {banned && <Pill tone="red" icon={Ban} label={t('moderation.group.banned')} />}
      {isPaused && (
        <Pill
          tone="amber"
          icon={CirclePause}
          label={t('moderation.member.paused', { until: formatMoment(pausedUntil) })}
        />
      )}
    </Row>
  );
}
