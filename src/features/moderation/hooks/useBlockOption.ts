import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useConfirmedAction, useToastAction } from '@/features/shell';

import { block, unblock } from '../services/blocks';

import { useIsBlocked } from './useBlocked';

import type { Action } from '@/api';
import type { SheetOption } from '@/components/ui';
import type { Person } from '@duocmua/domain/moderation';

type Blocking = {
  /** Block or Unblock, whichever applies. Undefined for oneself and for a former member. */
  option?: SheetOption;
  isBusy: boolean;
};

export function useUnblock(name: string | null): Action<[uid: string]> {
  const { t } = useTranslation();
  return useToastAction(async uid => {
    await unblock(uid);
    showToast(t('moderation.block.undone', { name }));
  });
}

function useBlock(person: Person): Action<[uid: string]> {
  const { t } = useTranslation();
  const { name } = person;
  return useConfirmedAction(
    {
      title: t('moderation.block.question', { name }),
      text: t('moderation.block.effect'),
      confirmLabel: t('moderation.block.confirm'),
      danger: true,
    },
    async uid => {
      await block(uid, person);
      showToast(t('moderation.block.done', { name }));
    },
  );
}

export function useBlockOption(person: Person): Blocking {
  const { t } = useTranslation();
  const { id, name } = person;
  const isSelf = useMemberId() === id;
  const isBlocked = useIsBlocked(id);
  const blocking = useBlock(person);
  const unblocking = useUnblock(name);
  const { run, isBusy } = isBlocked ? unblocking : blocking;

  if (!id || isSelf) {
    return { isBusy };
  }
  const option: SheetOption = {
    label: t(isBlocked ? 'moderation.block.undo' : 'moderation.block.action'),
    icon: isBlocked ? UserRoundCheck : UserRoundX,
    danger: !isBlocked,
    onPress: () => run(id),
  };
  return { option, isBusy };
}
