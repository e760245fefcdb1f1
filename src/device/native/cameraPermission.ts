import { VisionCamera } from 'react-native-vision-camera';

/** Prompts where the system still allows it. */
export async function mayUseCamera(): Promise<boolean> {
  return (
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission()
  );
}
