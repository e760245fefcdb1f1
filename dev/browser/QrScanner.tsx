import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStableCallback } from '@/hooks/useStableCallback';

import { watchCamera } from './watchCamera';

import type { QrScannerProps } from '@/device';

export function QrScanner({
  isActive,
  style,
  ...handlers
}: QrScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const onScan = useStableCallback(handlers.onScan);
  const onUnavailable = useStableCallback(handlers.onUnavailable);

  useEffect(
    () => (isActive ? watchCamera(video.current!, { onScan, onUnavailable }) : undefined),
    [isActive, onScan, onUnavailable],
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
