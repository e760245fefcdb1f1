import { useTranslation } from 'react-i18next';

import { BarMeter, Column, FaultLine, Note, Text } from '@/components/ui';
import { useFailureText } from '@/i18n';

import type { DraftStatus } from '../hooks/useDraftForm';
import type { ReactElement } from 'react';

/** How far the photos have got, or why the form didn't go. */
export function SendStatus({
  draft: { uploadProgress, failure },
}: {
  draft: DraftStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const failureText = useFailureText();

  if (failure?.kind === 'invalid' && failure.fault) {
    return <FaultLine fault={failure.fault} />;
  }
  if (failure) {
    return <Note tone="red" title={failureText(failure)} text={t('forms.kept')} />;
  }
  if (uploadProgress === null) {
    return null;
  }
  const label = t('forms.uploading', { percent: Math.round(uploadProgress * 100) });
  return (
    <Column gap="xs">
      <Text variant="small" color="inkSoft">
        {label}
      </Text>
      <BarMeter value={uploadProgress} label={label} />
    </Column>
  );
}
