import { excerpt } from '@duocmua/domain/text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useLocal } from '@/api';
import { Note } from '@/components/ui';
import { storedDraft } from '@/features/forms';
import { useAppNavigation } from '@/features/shell';

import { questionDraft } from '../services/draftNames';

import type { AskValues } from '../services/askQuestion';
import type { ReactElement } from 'react';

const EXCERPT_LENGTH = 70;

/** Leads back to a draft, if there is one. */
export function UnsentQuestion({
  diagnosisId,
}: {
  diagnosisId?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useLocal(storedDraft<AskValues>(questionDraft(diagnosisId)));
  return draft ? (
    <Note
      tone="blue"
      icon={Pencil}
      title={t('experts.unsent')}
      text={excerpt(draft.values.text, EXCERPT_LENGTH) || t('experts.noTextYet')}
      action={{
        label: t('experts.keepWriting'),
        onPress: () =>
          navigation.navigate('Ask', diagnosisId ? { diagnosisId } : undefined),
      }}
    />
  ) : null;
}
