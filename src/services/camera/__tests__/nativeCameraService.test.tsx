import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { setAppState } from '../../../../dev/testing/device';
import { createNativeCameraService } from '../nativeCameraService';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  VisionCamera: {},
  useCameraDevice: () => ({ hasFlash: true }),
  usePhotoOutput: jest.fn(),
}));

const { requestAccess, Viewfinder } = createNativeCameraService();
const getCameraProps = () => Camera.mock.lastCall[0];

test.each([
  ['authorized', false, {}, 'granted'],
  ['not-determined', true, {}, 'granted'],
  ['denied', false, {}, 'denied'],
  ['authorized', true, undefined, 'unavailable'],
])('status %s, prompt result %s and device %j give %s', async (status, promptResult, device, expected) => {
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    requestCameraPermission: async () => promptResult,
    createDeviceFactory: async () => ({ getDefaultCamera: () => device }),
  });
  expect(await requestAccess()).toBe(expected);
});

test('captures a JPEG file that FormData can upload', async () => {
  const capturePhotoToFile = jest.fn(async () => ({ filePath: '/tmp/a.jpg' }));
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  const ref = createRef();
  render(<Viewfinder ref={ref} />);
  expect(await ref.current.capturePhoto({ isFlashOn: true })).toMatchObject({ uri: 'file:///tmp/a.jpg' });
  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'on' }, {});
  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
});

test('reports the flash once the session has started', () => {
  const onReady = jest.fn();
  render(<Viewfinder onReady={onReady} />);
  getCameraProps().onStarted();
  expect(onReady).toHaveBeenCalledWith({ hasFlash: true });
});

test('releases the camera in the background', () => {
  render(<Viewfinder />);
  act(() => setAppState('background'));
  expect(getCameraProps().isActive).toBe(false);
});
