import { dayOf, formatDay } from '@duocmua/domain/dates';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Fact, Note } from '@/components/ui';
import { useFormat } from '@/i18n';

import { MemberFace } from './MemberFace';
import { StandingButton } from './StandingButton';

import type { MemberCard } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

export function MemberSummary({ member }: { member: MemberCard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { roles, banned, crops, createdAt } = member;
  return (
    <Column>
      <Card>
        <MemberFace member={member} />
        <Divider />
        <Fact label={t('common.crop')} value={crops.map(format.crop).join(', ')} />
        <Fact label={t('moderation.member.joined')} value={formatDay(dayOf(createdAt))} />
      </Card>
      <StandingButton
        member={member}
        change={roles.includes('expert') ? 'expertRevoked' : 'expertGranted'}
      />
      {roles.includes('editor') && !banned ? (
        <Note tone="grey" text={t('moderation.fault.editorBan')} />
      ) : (
        <StandingButton member={member} change={banned ? 'unbanned' : 'banned'} />
      )}
    </Column>
  );
}
