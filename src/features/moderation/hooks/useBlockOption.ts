import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useToastAction } from '@/features/shell';

import { block, unblock } from '../services/blocks';

import { useIsBlocked } from './useBlocked';

import type { SheetOption } from '@/components/ui';
import type { Person } from '@duocmua/domain/moderation';

type Blocking = {
  /** Block or Unblock, whichever applies. Undefined for oneself and for a former member. */
  option?: SheetOption;
  isBusy: boolean;
};

export function useBlockOption(person: Person): Blocking {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const uid = useMemberId();
  const { id, name } = person;
  const isBlocked = useIsBlocked(id);

  const { run, isBusy } = useToastAction(async (otherId: string) => {
    if (isBlocked) {
      await unblock(otherId);
      showToast(t('moderation.block.undone', { name }));
    } else if (
      await confirm({
        title: t('moderation.block.question', { name }),
        text: t('moderation.block.effect'),
        confirmLabel: t('moderation.block.confirm'),
        danger: true,
      })
    ) {
      await block(otherId, person);
      showToast(t('moderation.block.done', { name }));
    }
  });

  if (!id || id === uid) {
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
