import { dayOf, formatDay } from '@duocmua/domain/dates';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, Pill, Row, Text } from '@/components/ui';

import type { Member } from '@duocmua/domain/accounts';
import type { ReactElement } from 'react';

const ROLE_NAMES = { expert: 'common.expert', editor: 'account.profile.editor' } as const;

export function IdentityCard({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const roles = member.roles.filter(role => role !== 'farmer');
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={member.displayName} url={member.avatarUrl} size="xl" />
        <Column gap="xs" fill>
          <Text heading variant="title">
            {member.displayName}
          </Text>
          <Text variant="small" color="inkSoft">
            {t('account.profile.joined', { day: formatDay(dayOf(member.createdAt)) })}
          </Text>
          {roles.length > 0 && (
            <Row gap="xs" wrap>
              {roles.map(role => (
                <Pill key={role} icon={BadgeCheck} label={t(ROLE_NAMES[role])} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
