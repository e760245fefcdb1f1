import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';

import { images } from './images';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('the camera stays shut when its permission is refused', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await images.capture()).toEqual({ status: 'cameraRefused' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ assets: [{ uri: 'file:///a.jpg' }] }, { status: 'picked', uris: ['file:///a.jpg'] }],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'camera_unavailable' }, { status: 'cameraRefused' }],
  [{ errorCode: 'others' }, { status: 'cameraRefused' }],
])('the camera answering %j gives %j', async (response, result) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue(response);
  expect(await images.capture()).toEqual(result);
});

test('a gallery that fails is not taken for a cancel', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'No gallery',
  });
  await expect(images.choose(3)).rejects.toThrow('No gallery');
  expect(launchImageLibrary.mock.calls[0][0].selectionLimit).toBe(3);
});
