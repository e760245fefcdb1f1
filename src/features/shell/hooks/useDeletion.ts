import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

import { useConfirmedAction } from './useConfirmedAction';

import type { Action } from '@/api';

/** Asks `question`, then deletes and says so. */
export function useDeletion<Args extends unknown[]>(
  question: { title: string; text?: string },
  remove: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  return useConfirmedAction(
    {
      text: t('common.cannotUndo'),
      ...question,
      confirmLabel: t('common.delete'),
      danger: true,
    },
    async (...args: Args) => {
      await remove(...args);
      showToast(t('common.deleted'));
    },
  );
}
