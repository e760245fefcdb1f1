import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RemotePhoto } from '@/components/ui';
import { colors } from '@/theme';

import { useZoom } from '../hooks/useZoom';

import type { ReactElement } from 'react';

type Props = {
  /** Already known to be one of our photos. */
  url: string;
  label: string;
  onTurn(step: number): void;
};

export function ZoomablePhoto({ url, label, onTurn }: Props): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(1);
  const { gesture, style } = useZoom(frame, shape, onTurn);

  useEffect(() => {
    Image.getSize(
      url,
      (width, height) => setShape(width / height),
      () => setShape(1),
    );
  }, [url]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.photo, style]}>
          <RemotePhoto
            full
            url={url}
            label={label}
            fit="contain"
            placeholder={<RemotePhoto url={url} fit="contain" style={styles.photo} />}
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: { width: '100%', height: '100%', backgroundColor: colors.night },
});
