import { useTranslation } from 'react-i18next';

import { Note, useConfirm } from '@/components/ui';

import type { ReactElement } from 'react';

export function RestoredNote({ onDiscard }: { onDiscard(): void }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function discard(): Promise<void> {
    if (
      await confirm({
        title: t('forms.discardTitle'),
        text: t('common.cannotUndo'),
        confirmLabel: t('forms.discard'),
        danger: true,
      })
    ) {
      onDiscard();
    }
  }

  return (
    <Note
      tone="blue"
      text={t('forms.restored')}
      action={{ label: t('forms.discard'), onPress: discard }}
    />
  );
}
