import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { space } from '@/theme';

import { useReadingText } from '../hooks/useReadingText';

import { CurrentSky } from './CurrentSky';
import { SourceLine } from './SourceLine';

import type { ComponentProps, ReactElement } from 'react';

export function NowCard({
  outlook,
  place,
}: ComponentProps<typeof CurrentSky>): ReactElement {
  const { t } = useTranslation();
  const reading = useReadingText();
  const { current, days } = outlook;
  const facts = [
    [t('weather.measures.humidity'), reading('humidity', current.humidity)],
    [t('weather.measures.wind'), reading('wind', current.wind)],
    [t('weather.rainToday'), reading('rain', days[0]?.rain ?? null)],
  ];
  return (
    <Card flush testID="weather-now">
      <CurrentSky outlook={outlook} place={place} />
      <Row spread wrap style={styles.facts}>
        {facts.map(([label, value]) => (
          <Column key={label} gap="none" accessible>
            <Text variant="small" color="inkSoft">
              {label}
            </Text>
            <Text variant="title">{value}</Text>
          </Column>
        ))}
      </Row>
      <SourceLine outlook={outlook} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: space.md, paddingHorizontal: space.lg },
});
