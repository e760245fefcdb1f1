import { earlyRemark } from '@duocmua/domain/trace';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';

import { useTraceWords } from './useTraceWords';

import type { DraftForm } from '@/features/forms';
import type { EarlyHarvest } from '@duocmua/domain/trace';
import type { FieldValues } from 'react-hook-form';

/** The same form, asking before it saves an early harvest: its note may be out of sight. */
export function useWarnedSubmit<Input extends FieldValues, Output>(
  draft: DraftForm<Input, Output>,
  check: (typed: Input) => EarlyHarvest | null,
): DraftForm<Input, Output> {
  const { t } = useTranslation();
  const words = useTraceWords();
  const confirm = useConfirm();

  async function submit(): Promise<void> {
    const remark = earlyRemark(check(draft.form.getValues()), words);
    if (
      !remark ||
      (await confirm({
        title: remark.title,
        text: t('trace.form.warned', { warning: remark.text }),
        confirmLabel: t('trace.form.saveAnyway'),
        cancelLabel: t('trace.form.review'),
      }))
    ) {
      draft.submit();
    }
  }

  return { ...draft, submit };
}
