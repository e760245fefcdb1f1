import { formatDay } from '@duocmua/domain/dates';
import { chartedPoints, extremesOf } from '@duocmua/domain/prices';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Note, Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';

import { PriceChart } from './PriceChart';

import type { PriceHistory } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

function Chart({ history }: { history: PriceHistory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const points = chartedPoints(history.points);
  if (points.length < 2) {
    return <Note text={t('prices.history.onePoint')} />;
  }
  const extremes = extremesOf(points);
  const day = formatDay(points[points.length - 1].recordedOn);
  return (
    <Card title={t('prices.history.chart', { day })}>
      <PriceChart points={points} />
      <Divider />
      <Row top>
        {(['highest', 'lowest'] as const).map(end => (
          <Column key={end} gap="none" fill accessible testID={end}>
            <Text variant="small" color="inkSoft">
              {t(`prices.history.${end}`)}
            </Text>
            <Text variant="title">{format.money(extremes[end].price)}</Text>
            <Text variant="small" color="inkSoft">
              {format.day(extremes[end].recordedOn)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export const ChartCard = memo(Chart);
