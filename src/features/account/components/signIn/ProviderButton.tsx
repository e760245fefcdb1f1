import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { colors, radius, size, space } from '@/theme';

import type { Provider } from '../../hooks/useWaysIn';
import type { ReactElement } from 'react';

const MARKS = {
  google: require('../../assets/google.png'),
  apple: require('../../assets/apple.png'),
};

type Props = { provider: Provider; busy: boolean; onPress(): void };

/** White with dark text and the company's own mark, as both companies require. */
export function ProviderButton({ provider, busy, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable disabled={busy} aria-busy={busy} onPress={onPress} style={styles.button}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.ink} />
      ) : (
        <Image aria-hidden source={MARKS[provider]} style={styles.mark} />
      )}
      <Text variant="bodyMedium">{t(`account.signIn.${provider}`)}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  mark: { width: size.icon.sm, height: size.icon.sm },
});
