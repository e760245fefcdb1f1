import { daysBetween, formatDay, shiftDay } from '@duocmua/domain/dates';
import { CHART_SECTIONS, chartScale, extremesOf } from '@duocmua/domain/prices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Row, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { colors, space } from '@/theme';

import type { PricePoint } from '@duocmua/domain/prices';
import type { ReactElement } from 'react';

const HEIGHT = 150;
const SECTION = HEIGHT / CHART_SECTIONS;
// The library leaves this much above the highest line.
const HEADROOM = 10;
const EDGE = space.sm;

/** Two points or more, oldest first, each as far from the next as their dates are. */
export function PriceChart({ points }: { points: PricePoint[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [axisWidth, setAxisWidth] = useState(0);
  const [first, last] = [points[0], points[points.length - 1]];
  const { lowest, highest } = extremesOf(points);
  const { floor, step } = chartScale(lowest.price, highest.price);
  const levels = Array.from({ length: CHART_SECTIONS + 1 }, (_, at) =>
    format.number(floor + at * step),
  );
  const days = daysBetween(first.recordedOn, last.recordedOn);
  const dayWidth = (width - axisWidth - 2 * EDGE) / days;
  const data = points.map((point, at) => ({
    value: point.price - floor,
    spacing:
      dayWidth * daysBetween(point.recordedOn, (points[at + 1] ?? last).recordedOn),
    hideDataPoint: ![lowest, highest, last].includes(point),
  }));
  const marks = days < CHART_SECTIONS ? [0, days] : [0, Math.round(days / 2), days];

  return (
    <View
      accessible
      role="img"
      aria-label={t('prices.history.chartLabel', {
        first: format.money(first.price),
        from: formatDay(first.recordedOn),
        last: format.money(last.price),
        to: formatDay(last.recordedOn),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        <View
          style={styles.axis}
          onLayout={event => setAxisWidth(event.nativeEvent.layout.width)}
        >
          {levels.map(level => (
            <View key={level} style={styles.level}>
              <Text variant="caption" color="inkSoft">
                {level}
              </Text>
            </View>
          ))}
        </View>
        {width > 0 && axisWidth > 0 && (
          <LineChart
            areaChart
            disableScroll
            data={data}
            width={width - axisWidth - EDGE}
            height={HEIGHT}
            initialSpacing={EDGE}
            endSpacing={EDGE}
            noOfSections={CHART_SECTIONS}
            maxValue={step * CHART_SECTIONS}
            hideYAxisText
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisColor={colors.lineStrong}
            xAxisLabelsHeight={0}
            rulesType="solid"
            rulesColor={colors.line}
            thickness={2.5}
            color={colors.brand}
            dataPointsColor={colors.brandDeep}
            dataPointsRadius={4}
            startFillColor={colors.brand}
            endFillColor={colors.brand}
            startOpacity={0.22}
            endOpacity={0.02}
          />
        )}
      </View>
      <Row spread style={{ marginLeft: axisWidth }}>
        {marks.map(day => (
          <Text key={day} variant="caption" color="inkSoft">
            {formatDay(shiftDay(first.recordedOn, day)).slice(0, 'dd/mm'.length)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    height: HEIGHT + space.xl,
    pointerEvents: 'none',
  },
  axis: {
    flexDirection: 'column-reverse',
    marginTop: HEADROOM - SECTION / 2,
    paddingRight: space.xs,
  },
  level: { height: SECTION, alignItems: 'flex-end', justifyContent: 'center' },
});
