import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { QrScannerProps } from '@/device';

import { watchCamera } from './watchCamera';

export function QrScanner({
  isActive,
  style,
  ...handlers
}: QrScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const onScan = useEffectEvent(handlers.onScan);
  const onUnavailable = useEffectEvent(handlers.onUnavailable);

  useEffect(
    () => (isActive ? watchCamera(video.current!, { onScan, onUnavailable }) : undefined),
    [isActive],
  );

  return (
    <View aria-hidden style={style}>
      <video ref={video} autoPlay muted playsInline style={preview} />
    </View>
  );
}

const preview = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
