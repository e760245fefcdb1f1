import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Ban from 'lucide-react-native/icons/ban';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { useConfirmedAction } from '@/features/shell';

import { setBanned, setExpert } from '../services/members';

import type { MemberCard } from '@duocmua/domain/moderation';
import type { ReactElement } from 'react';

const CHANGES = {
  expertGranted: { icon: BadgeCheck, set: setExpert, to: true },
  expertRevoked: { icon: BadgeX, set: setExpert, to: false },
  banned: { icon: Ban, set: setBanned, to: true },
  unbanned: { icon: LockOpen, set: setBanned, to: false },
};

type Props = { member: MemberCard; change: keyof typeof CHANGES };

/** Says what a change to someone's account will do, and then makes it. */
export function StandingButton({ member, change }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, set, to } = CHANGES[change];
  const label = t(`moderation.change.${change}.label`);
  const danger = change === 'banned';

  const { run, isBusy } = useConfirmedAction(
    {
      title: `${label}?`,
      text: t(`moderation.change.${change}.effect`, { name: member.displayName }),
      confirmLabel: t(`moderation.change.${change}.confirm`),
      danger,
    },
    async () => {
      await set(member.id, to);
      showToast(t(`moderation.act.${change}`));
    },
  );

  return (
    <Button
      variant={danger ? 'dangerLink' : 'outlined'}
      icon={icon}
      label={label}
      busy={isBusy}
      onPress={() => run()}
    />
  );
}
