import { likelihoodOf } from '@duocmua/domain/diagnosis';
import { useTranslation } from 'react-i18next';

import { Card, Column, Note, RingMeter, Row, SectionTitle, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';

import { LIKELIHOOD_TONES } from './LikelihoodPill';
import { MatchDetails } from './MatchDetails';
import { PlantPhoto } from './PlantPhoto';
import { RunnerUp } from './RunnerUp';

import type { Result } from '../services/sources';
import type { ReactElement } from 'react';

export function Matches({ diagnosis: { crop, results }, photo }: Result): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [best, ...others] = results;
  const likelihood = likelihoodOf(best.confidence);
  const tone = LIKELIHOOD_TONES[likelihood];
  return (
    <>
      <Card strip={tone}>
        <Row gap="md">
          <Column gap="none" fill>
            <Text variant="smallStrong" color={tone}>
              {t(`diagnosis.likelihood.${likelihood}`)}
            </Text>
            <Text heading variant="headline">
              {best.name[language]}
            </Text>
          </Column>
          <RingMeter
            value={best.confidence}
            label={t('diagnosis.confidence')}
            tone={tone}
          />
        </Row>
        <PlantPhoto photo={photo} shape="banner" />
      </Card>
      <Note tone="amber" text={t('diagnosis.advisory')} />
      <MatchDetails crop={crop} match={best} />
      {others.length > 0 && <SectionTitle title={t('diagnosis.others')} />}
      {others.map(match => (
        <RunnerUp key={match.label} crop={crop} match={match} />
      ))}
    </>
  );
}
