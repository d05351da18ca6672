import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const getCameraProps = () => screen.UNSAFE_getByType('CameraView').props;

function renderBarcodePreview() {
  const onBarcode = jest.fn();
  render(<camera.BarcodePreview onBarcode={onBarcode} onError={jest.fn()} />);
  return onBarcode;
}

function showCode(data, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    getCameraProps().onBarcodeScanned({ type: 'datamatrix', data });
    jest.advanceTimersByTime(100);
  }
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('getPermission maps %j to %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedStatus);
});

test('takePhoto returns the URI of the picture', async () => {
  const ref = createRef();
  render(<camera.PhotoPreview ref={ref} onReady={jest.fn()} onError={jest.fn()} />, {
    createNodeMock: () => ({ takePictureAsync: async () => ({ uri: 'photo.jpg', width: 1920 }) }),
  });

  expect(await ref.current.takePhoto()).toEqual({ uri: 'photo.jpg' });
});

test('PhotoPreview reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<camera.PhotoPreview ref={null} onReady={jest.fn()} onError={onError} />);

  getCameraProps().onMountError({ message: 'camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('camera in use'));
});

test('BarcodePreview reports a code once while it stays in view', () => {
  const onBarcode = renderBarcodePreview();

  showCode('K-0098', 10_000);

  expect(onBarcode.mock.calls).toEqual([[{ format: 'dataMatrix', text: 'K-0098' }]]);
});

test('BarcodePreview reports a code again after it has left the view', () => {
  const onBarcode = renderBarcodePreview();

  showCode('K-0098', 500);
  showCode('K-0099', 3000);
  showCode('K-0098', 500);

  expect(onBarcode.mock.calls.map(([{ text }]) => text)).toEqual(['K-0098', 'K-0099', 'K-0098']);
});

test("BarcodePreview prefers Android's raw value to its display value", () => {
  const onBarcode = renderBarcodePreview();

  getCameraProps().onBarcodeScanned({ type: 'code128', data: '10L721', raw: '10L7\x1d21' });

  expect(onBarcode).toHaveBeenCalledWith({ format: 'other', text: '10L7\x1d21' });
});

test('BarcodePreview restores the leading zero that iOS drops from an EAN-13', () => {
  const onBarcode = renderBarcodePreview();

  getCameraProps().onBarcodeScanned({ type: 'ean13', data: '036000291452' });

  expect(onBarcode).toHaveBeenCalledWith({ format: 'other', text: '0036000291452' });
});

test('PhotoPreview follows the way the phone is held, although the app is locked to portrait', () => {
  render(<camera.PhotoPreview ref={null} onReady={jest.fn()} onError={jest.fn()} />);

  expect(getCameraProps().responsiveOrientationWhenOrientationLocked).toBe(true);
});
