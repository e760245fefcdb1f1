import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Column, Row, Text } from '@/components/ui';
import { colors, size, space } from '@/theme';

import { Logo } from './Logo';

import type { ReactElement } from 'react';

const FIELDS_HEIGHT = 44;

/** The name and the rice ear above rolling fields. It continues a green header. */
export function BrandCover(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.cover}>
      <Row style={styles.brand}>
        <Logo side={size.disc.xl} />
        <Column gap="none" fill style={styles.words}>
          <Text variant="headline" color="onBrand">
            {t('common.appName')}
          </Text>
          <Text variant="small" color="onBrandSoft">
            {t('account.signIn.tagline')}
          </Text>
        </Column>
      </Row>
      <View aria-hidden style={styles.fields}>
        <Svg
          width="100%"
          height={FIELDS_HEIGHT}
          viewBox="0 0 360 44"
          preserveAspectRatio="none"
        >
          <Path d="M0 10C60-6 130 4 200 16S320 14 360 4V44H0Z" fill={colors.brandDeep} />
          <Path d="M0 34C70 16 140 22 210 30S320 32 360 22V44H0Z" fill={colors.page} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.brand },
  brand: { alignItems: 'flex-end', paddingHorizontal: space.gutter },
  words: { paddingTop: space.xs, paddingBottom: space.xxl },
  // The ear stands in the field, and no green hairline shows below it.
  fields: { marginTop: -space.lg - space.xs, marginBottom: -1 },
});
