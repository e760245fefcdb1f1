import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components/ui';
import { useToastAction } from '@/features/shell';

import { moveQuestion } from '../services/moves';

import type { Action } from '@/components/ui';
import type { QuestionMove } from '@duocmua/domain/experts';

/** A button's props. A claim can be given back, so it alone goes without a question first. */
export function useMove(move: QuestionMove, id: string): Action & { busy: boolean } {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isBusy } = useToastAction(async () => {
    if (
      move === 'claimQuestion' ||
      (await confirm({
        title: t(`experts.${move}.title`),
        text: t(`experts.${move}.text`),
        confirmLabel: t(`experts.${move}.confirm`),
      }))
    ) {
      await moveQuestion(move, id);
      showToast(t(`experts.${move}.done`));
    }
  });
  return { label: t(`experts.${move}.label`), busy: isBusy, onPress: () => run() };
}
