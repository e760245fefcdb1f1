import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';

import type { ReactElement } from 'react';

export function PublicNote({ isCorrection }: { isCorrection: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Note
      icon={Globe}
      title={t('trace.form.public')}
      text={t(isCorrection ? 'trace.form.correctionText' : 'trace.form.publicText')}
    />
  );
}
