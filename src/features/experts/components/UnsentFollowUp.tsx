import { useTranslation } from 'react-i18next';

import { clearLocal, useLocal } from '@/api';
import { Note } from '@/components/ui';
import { storedDraft } from '@/features/forms';

import { followUpDraft } from '../services/draftNames';

import type { ReactElement } from 'react';

/** What was in the message box when a closing or a lapse took the box away. */
export function UnsentFollowUp({
  questionId,
}: {
  questionId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const stored = storedDraft<{ text: string }>(followUpDraft(questionId));
  const draft = useLocal(stored);
  return draft ? (
    <Note
      tone="amber"
      title={t('experts.followUp.unsent')}
      text={draft.values.text.trim() || t('photos.label')}
      action={{ label: t('forms.discard'), onPress: () => clearLocal(stored) }}
    />
  ) : null;
}
