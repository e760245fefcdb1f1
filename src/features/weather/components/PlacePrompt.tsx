import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/ui';
import { size, space } from '@/theme';

import { PlaceButtons } from './PlaceButtons';
import { SkyPanel } from './SkyPanel';
import { SkyPicture } from './SkyPicture';

import type { ReactElement } from 'react';

const SUN_AND_SHOWERS = 80;

/** Stands in a forecast's place for a guest who has yet to say where they are. */
export function PlacePrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush>
      <SkyPanel>
        <Row>
          <Column gap="xxs" fill>
            <Text heading variant="title" color="onBrand">
              {t('weather.place.prompt')}
            </Text>
            <Text variant="small" color="onBrandSoft">
              {t('weather.place.why')}
            </Text>
          </Column>
          <SkyPicture code={SUN_AND_SHOWERS} size={size.thumbnail} onBrand />
        </Row>
      </SkyPanel>
      <View style={styles.buttons}>
        <PlaceButtons place={null} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: space.md } });
