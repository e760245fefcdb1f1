import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components/ui';

import { useToastAction } from './useToastAction';

import type { Action } from '@/api';

/** Asks `question`, then deletes and says so. */
export function useDeletion<Args extends unknown[]>(
  question: { title: string; text?: string },
  remove: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useToastAction(async (...args: Args) => {
    if (
      await confirm({
        text: t('common.cannotUndo'),
        ...question,
        confirmLabel: t('common.delete'),
        danger: true,
      })
    ) {
      await remove(...args);
      showToast(t('common.deleted'));
    }
  });
}
