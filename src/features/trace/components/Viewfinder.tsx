import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Note, Text, useBottomEdge } from '@/components/ui';
import { useDevice } from '@/device';
import { useFaultText } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { useScanner } from '../hooks/useScanner';

import type { QrScannerProps } from '@/device';
import type { ReactElement } from 'react';

type Props = Pick<QrScannerProps, 'onUnavailable'> & { onType(): void };

export function Viewfinder({ onUnavailable, onType }: Props): ReactElement {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const { QrScanner } = useDevice();
  const { fault, ...scanner } = useScanner();
  const paddingBottom = space.gutter + useBottomEdge().inset;
  return (
    <View style={[styles.whole, { paddingBottom }]}>
      <QrScanner
        {...scanner}
        onUnavailable={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.advice}>
        <Text variant="bodyMedium" color="onBrand" centered>
          {t('trace.scanner.aim')}
        </Text>
      </View>
      <View style={styles.middle}>
        <View style={styles.frame} />
      </View>
      {fault ? <Note tone="red" text={faultText(fault)} /> : null}
      <Button label={t('trace.scanner.type')} icon={Keyboard} onPress={onType} />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, gap: space.md, padding: space.gutter, backgroundColor: colors.night },
  advice: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.night },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    height: '100%',
    maxHeight: 240,
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: 4,
    borderColor: colors.onBrand,
  },
});
