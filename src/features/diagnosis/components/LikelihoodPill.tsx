import { likelihoodOf } from '@duocmua/domain/diagnosis';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';

import type { Tone } from '@/theme';
import type { Likelihood } from '@duocmua/domain/diagnosis';
import type { ReactElement } from 'react';

export const LIKELIHOOD_TONES: Record<Likelihood, Tone> = {
  high: 'green',
  fair: 'green',
  possible: 'amber',
  low: 'grey',
};

export function LikelihoodPill({ confidence }: { confidence: number }): ReactElement {
  const { t } = useTranslation();
  const likelihood = likelihoodOf(confidence);
  return (
    <Pill
      tone={LIKELIHOOD_TONES[likelihood]}
      label={`${t(`diagnosis.likelihood.${likelihood}`)} · ${Math.round(confidence * 100)}%`}
    />
  );
}
