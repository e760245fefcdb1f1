import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Icon, Row, Text } from '@/components/ui';
import { colors, radius, space } from '@/theme';

import { useSpraying } from '../hooks/useSpraying';

import { SPRAY_LOOKS } from './sprayLooks';
import { SprayStrip } from './SprayStrip';

import type { Outlook } from '@duocmua/domain/weather';
import type { ReactElement } from 'react';

const WINDOWS_SHOWN = 3;

export function SprayCard({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation();
  const { strip, windows } = useSpraying(outlook);
  return (
    <Card>
      <Column gap="xs">
        {windows.length === 0 && (
          <Text variant="bodyMedium">{t('weather.spray.none')}</Text>
        )}
        {windows.slice(0, WINDOWS_SHOWN).map(({ day, span }) => (
          <Row key={day + span} accessible style={styles.window}>
            <Icon icon={SPRAY_LOOKS.good.icon} size="sm" color="green" />
            <Text variant="bodyMedium" color="green" fill>
              {day}
            </Text>
            <Text variant="heading" color="green">
              {span}
            </Text>
          </Row>
        ))}
      </Column>
      <SprayStrip strip={strip} now={outlook.now} />
      <Divider />
      <Text variant="small" color="inkSoft">
        {t('weather.spray.caveat')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.brandPale,
  },
});
