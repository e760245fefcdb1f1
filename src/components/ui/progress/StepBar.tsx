import { useTranslation } from 'react-i18next';

import { Text } from '../basics/Text';
import { Column } from '../layout/Flex';

import { BarMeter } from './BarMeter';

import type { ReactElement } from 'react';

type Props = { step: number; total: number };

export function StepBar({ step, total }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('ui.step', { step, total });
  return (
    <Column gap="sm">
      <Text aria-hidden variant="smallMedium" color="inkSoft">
        {label}
      </Text>
      <BarMeter value={step / total} label={label} />
    </Column>
  );
}
