import { gapsOf, NUTRIENTS, reachedBy } from '@duocmua/domain/npk';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';

import { BarMeter, Card, Column, Pill, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import type { Mix } from '@duocmua/domain/npk';
import type { ReactElement } from 'react';

export function NutrientsCard({ mix }: { mix: Mix }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reached = reachedBy(mix);
  const gaps = gapsOf(mix);
  return (
    <Card title={t('npk.reached')} icon={FlaskConical}>
      {NUTRIENTS.map(nutrient => {
        const gap = gaps[nutrient];
        const label = t(`npk.nutrient.${nutrient}`);
        const tone = gap === 0 ? 'green' : 'amber';
        const verdict =
          gap === 0
            ? t('npk.onTarget')
            : t(gap < 0 ? 'npk.short' : 'npk.over', {
                points: format.number(Math.abs(gap), 1),
              });
        return (
          <Column key={nutrient} gap="xs" testID={`reached-${nutrient}`}>
            <Row spread wrap>
              <Text variant="bodyMedium">{`${label}: ${format.number(reached[nutrient], 1)}%`}</Text>
              <Pill tone={tone} label={verdict} />
            </Row>
            <BarMeter
              label={label}
              tone={tone}
              value={
                gap < 0
                  ? reached[nutrient] / mix.target[nutrient]
                  : Number(reached[nutrient] > 0)
              }
            />
          </Column>
        );
      })}
    </Card>
  );
}
