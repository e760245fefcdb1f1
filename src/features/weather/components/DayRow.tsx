import { formatDay } from '@duocmua/domain/dates';
import { skyOf } from '@duocmua/domain/weather';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { joinFacts } from '@/i18n';
import { size, space } from '@/theme';

import { useReadingText } from '../hooks/useReadingText';

import { SkyPicture } from './SkyPicture';

import type { ForecastDay } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

type Props = ForecastDay & { name: string };

export function DayRow({ name, day, code, low, high, rain, wind }: Props): ReactElement {
  const { t } = useTranslation();
  const reading = useReadingText();
  const sky = skyOf(code);
  const facts = [
    sky && t(`weather.sky.${sky}`),
    rain && reading('rain', rain),
    wind !== null && t('weather.windOf', { speed: reading('wind', wind) }),
  ];
  return (
    <Row gap="md" accessible style={styles.row} testID="forecast-day">
      <SkyPicture code={code} size={size.avatar.md} />
      <Column gap="none" fill>
        <Row>
          <Text variant="heading" fill>
            {name}
            <Text
              variant="small"
              color="inkSoft"
            >{`  ${formatDay(day).slice(0, 5)}`}</Text>
          </Text>
          <Text color="inkSoft">{reading('temperature', low)}</Text>
          <Text variant="heading">{reading('temperature', high)}</Text>
        </Row>
        <Text variant="small" color={rain ? 'blue' : 'inkSoft'}>
          {joinFacts(...facts)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingLeft: space.md, paddingRight: space.lg },
});
