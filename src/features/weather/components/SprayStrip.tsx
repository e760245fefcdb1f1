import { dayOf, formatClock } from '@duocmua/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { space } from '@/theme';

import { useDayName } from '../hooks/useDayName';

import { HourCell } from './HourCell';
import { SPRAY_LOOKS } from './sprayLooks';

import type { SprayHour } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

type Props = { strip: SprayHour[]; now: number };

/** The hours side by side. Tapping one says why it is rated as it is. */
export function SprayStrip({ strip, now }: Props): ReactElement {
  const { t } = useTranslation();
  const dayName = useDayName(now);
  const [chosenTime, setChosenTime] = useState<number>();
  const chosen =
    strip.find(({ time }) => time === chosenTime) ??
    strip.find(({ rating }) => rating !== 'night') ??
    strip[0];
  const days = [...new Set(strip.map(({ time }) => dayOf(time)))];
  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('weather.spray.strip')}
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.days}
      >
        {days.map(day => (
          <Column key={day} gap="xs">
            <Text variant="smallStrong">{dayName(day)}</Text>
            <Row gap="none">
              {strip
                .filter(({ time }) => dayOf(time) === day)
                .map(hour => (
                  <HourCell
                    key={hour.time}
                    {...hour}
                    day={dayName(day)}
                    isChosen={hour === chosen}
                    onChoose={setChosenTime}
                  />
                ))}
            </Row>
          </Column>
        ))}
      </ScrollView>
      <Column gap="none" aria-live="polite">
        <Text variant="smallStrong" color={SPRAY_LOOKS[chosen.rating].tone}>
          {t('weather.spray.hour', {
            day: dayName(dayOf(chosen.time)),
            clock: formatClock(chosen.time),
            rating: t(`weather.spray.ratings.${chosen.rating}`),
          })}
        </Text>
        <Text variant="small">{t(`weather.spray.reasons.${chosen.reason}`)}</Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  days: { gap: space.md, paddingHorizontal: space.lg },
});
