import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { putRow } from '@/api';
import { Card, Column, Icon, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/features/shell';
import { joinFacts, useFormat, useLanguage } from '@/i18n';

import { diagnosisById } from '../services/sources';

import { LikelihoodPill } from './LikelihoodPill';
import { PlantPhoto } from './PlantPhoto';

import type { Result } from '../services/sources';
import type { ReactElement } from 'react';

export function DiagnosisRow({ diagnosis, photo }: Result): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { id, crop, doubt, results, createdAt } = diagnosis;

  function open(): void {
    putRow(diagnosisById, diagnosis);
    navigation.navigate('Diagnosis', { diagnosisId: id });
  }

  return (
    <Card onPress={open}>
      <Row gap="md">
        <PlantPhoto photo={photo} />
        <Column gap="xs" fill>
          <Text variant="bodyMedium">
            {doubt
              ? t('diagnosis.notSureBecause', {
                  reason: t(`diagnosis.doubt.${doubt}.short`),
                })
              : results[0].name[language]}
          </Text>
          <Text variant="small" color="inkSoft">
            {joinFacts(format.crop(crop), format.age(createdAt))}
          </Text>
          {!doubt && <LikelihoodPill confidence={results[0].confidence} />}
        </Column>
        <Icon icon={ChevronRight} size="sm" color="outline" />
      </Row>
    </Card>
  );
}
