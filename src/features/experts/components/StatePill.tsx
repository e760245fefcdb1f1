import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui';

import { STATE_LOOKS } from './stateLooks';

import type { QuestionState } from '@duocmua/domain/experts';
import type { ReactElement } from 'react';

export function StatePill({ state }: { state: QuestionState }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...STATE_LOOKS[state]} label={t(`experts.state.${state}`)} />;
}
