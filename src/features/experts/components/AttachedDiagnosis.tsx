import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';

import { Note } from '@/components/ui';
import { useFormat, useLanguage } from '@/i18n';

import type { DiagnosisSummary } from '@duocmua/domain/diagnosis';
import type { ReactElement } from 'react';

export function AttachedDiagnosis({
  summary: { crop, doubt, results },
}: {
  summary: DiagnosisSummary;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const lines = results.map(
    ({ name, confidence }) => `${name[language]}: ${Math.round(confidence * 100)}%`,
  );
  return (
    <Note
      icon={ScanSearch}
      title={t('experts.diagnosisOf', { crop: format.crop(crop) })}
      text={
        doubt
          ? t('diagnosis.notSureBecause', { reason: t(`diagnosis.doubt.${doubt}.short`) })
          : lines.join('\n')
      }
    />
  );
}
