import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { space } from '@/theme';

import type { ReactElement } from 'react';

/** A header's switch to the other language, named in that language. */
export function OtherLanguage(): ReactElement {
  const { t, i18n } = useTranslation();
  const other = useLanguage() === 'vi' ? 'en' : 'vi';
  return (
    <Tappable onPress={() => i18n.changeLanguage(other)} style={styles.button}>
      <Icon icon={Languages} size="sm" color="onBrand" />
      <Text variant="smallStrong" color="onBrand">
        {t(`ui.languages.${other}`)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});
