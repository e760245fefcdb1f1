import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '@/components/ui';
import { colors, space } from '@/theme';

import { useOurPhotos } from '../hooks/useOurPhotos';

import { ZoomablePhoto } from './ZoomablePhoto';

import type { ReactElement } from 'react';

type Props = {
  urls: readonly string[];
  /** The address to open at. */
  first: string;
  onClose(): void;
};

/** Fills the screen for as long as it is mounted. */
export function PhotoViewer({ urls, first, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const photos = useOurPhotos(urls);
  const [index, setIndex] = useState(Math.max(0, photos.indexOf(first)));
  const label = t('photos.numbered', { position: index + 1, total: photos.length });

  const canTurn = (step: number): boolean => index + step in photos;
  const turn = (step: number): void => setIndex(canTurn(step) ? index + step : index);
  const arrow = (step: number): ReactElement | false =>
    photos.length > 1 && (
      <IconButton
        variant="white"
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={t(step < 0 ? 'photos.previous' : 'photos.next')}
        disabled={!canTurn(step)}
        onPress={() => turn(step)}
      />
    );

  return (
    <Modal
      aria-label={t('photos.label')}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView style={[styles.screen, { paddingTop, paddingBottom }]}>
        <Row style={styles.bar}>
          <Text variant="heading" color="onBrand" aria-live="polite" fill>
            {label}
          </Text>
          <IconButton
            variant="white"
            icon={X}
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {index in photos && (
          <ZoomablePhoto key={index} url={photos[index]} label={label} onTurn={turn} />
        )}
        <Row style={styles.bar}>
          {arrow(-1)}
          <Text variant="small" color="onBrandSoft" centered fill>
            {t('photos.zoomHint')}
          </Text>
          {arrow(1)}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
