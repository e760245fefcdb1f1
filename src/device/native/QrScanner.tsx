import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { useStableCallback } from '@/hooks/useStableCallback';

import { mayUseCamera } from './cameraPermission';

import type { QrScannerProps } from '../ports';
import type { ReactElement } from 'react';
import type { CameraDevice } from 'react-native-vision-camera';

// A new array would rebuild the camera's output.
const FORMATS = ['qr-code' as const];

async function findCamera(): Promise<CameraDevice | 'denied' | 'noCamera'> {
  if (!(await mayUseCamera())) {
    return 'denied';
  }
  return (await getDefaultCameraDevice('back')) ?? 'noCamera';
}

// The library's ready-made view throws while rendering when there is no back camera.
export function QrScanner({
  isActive,
  onScan,
  onUnavailable,
  style,
}: QrScannerProps): ReactElement {
  const [camera, setCamera] = useState<CameraDevice>();
  const giveUp = useStableCallback(onUnavailable);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: codes =>
      codes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    // One unreadable frame is no failure: the next one follows.
    onError: () => {},
  });

  useEffect(() => {
    findCamera().then(
      found => (typeof found === 'string' ? giveUp(found) : setCamera(found)),
      () => giveUp('noCamera'),
    );
  }, [giveUp]);

  return camera ? (
    <Camera
      device={camera}
      isActive={isActive}
      outputs={[output]}
      onError={() => giveUp('noCamera')}
      style={style}
    />
  ) : (
    <View style={style} />
  );
}
