import { formatClock } from '@duocmua/domain/dates';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import { colors, radius, size, space, tones } from '@/theme';

import { useReadingText } from '../hooks/useReadingText';

import { SkyPicture } from './SkyPicture';
import { SPRAY_LOOKS } from './sprayLooks';

import type { SprayHour } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

type Props = SprayHour & { day: string; isChosen: boolean; onChoose(time: number): void };

export const HourCell = memo(function Cell({
  day,
  isChosen,
  onChoose,
  ...hour
}: Props): ReactElement {
  const { t } = useTranslation();
  const reading = useReadingText();
  const { icon, tone } = SPRAY_LOOKS[hour.rating];
  const isGood = hour.rating === 'good';
  const clock = formatClock(hour.time);
  const rating = t(`weather.spray.ratings.${hour.rating}`);
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      aria-label={t('weather.spray.hour', { day, clock, rating })}
      onPress={() => onChoose(hour.time)}
      style={[styles.cell, isChosen && styles.chosen]}
    >
      <Text variant="smallMedium" color="inkSoft">
        {hour.rating === 'night'
          ? t('weather.spray.night')
          : t('weather.spray.oClock', { hour: Number(clock.slice(0, 2)) })}
      </Text>
      <SkyPicture code={hour.code} isDay={hour.isDay} size={size.icon.lg} />
      <Text variant="smallStrong">{reading('temperature', hour.temperature)}</Text>
      <View
        style={[styles.mark, { backgroundColor: tones[tone][isGood ? 'solid' : 'pale'] }]}
      >
        <Icon icon={icon} size="xs" color={isGood ? 'onBrand' : tone} />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: space.xxs,
    padding: space.xxs,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.brand },
  mark: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
