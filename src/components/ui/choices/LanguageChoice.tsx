import { LANGUAGES } from '@duocmua/domain/text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { Tappable } from '../basics/Tappable';
import { Text } from '../basics/Text';

import type { ReactElement } from 'react';

/** Each language is named in itself, so that anyone can find their way back. */
export function LanguageChoice(): ReactElement {
  const { t, i18n } = useTranslation();
  const current = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('ui.language')} style={styles.track}>
      {LANGUAGES.map(language => (
        <Tappable
          key={language}
          role="radio"
          aria-checked={language === current}
          onPress={() => i18n.changeLanguage(language)}
          style={styles.half}
        >
          <View style={[styles.face, language === current && styles.chosen]}>
            <Text
              variant="smallStrong"
              color={language === current ? 'onBrand' : 'inkSoft'}
            >
              {t(`ui.languages.${language}`)}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  half: { flexGrow: 1, padding: space.xs },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.brand },
});
