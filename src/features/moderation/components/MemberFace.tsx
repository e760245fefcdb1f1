import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';

import { Avatar, Column, Meta, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { StandingPills } from './StandingPills';

import type { MemberCard } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

/** The place and the referral code tell apart the many people who share a name. */
export function MemberFace({ member }: { member: MemberCard }): ReactElement {
  const format = useFormat();
  return (
    <Row gap="md" top>
      <Avatar name={member.displayName} url={member.avatarUrl} />
      <Column gap="xs" fill>
        <Text variant="heading">{member.displayName}</Text>
        <Meta icon={MapPin} text={format.place(member)} />
        <Meta icon={Ticket} text={member.referralCode} />
        <StandingPills member={member} />
      </Column>
    </Row>
  );
}
