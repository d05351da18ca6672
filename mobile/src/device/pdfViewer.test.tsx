import { render, screen, waitFor } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { resetDisk } from '../../test/deviceMocks/expoFileSystem';
import { fileStore } from './fileStore';
import { createPdfViewer } from './pdfViewer';

jest.mock('expo-file-system', () => jest.requireActual('../../test/deviceMocks/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const FILE = { path: 'user/1', displayName: 'Manual' };

function createViewerOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPdfViewer();
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetDisk();
  await fileStore.writeBase64(FILE.path, btoa('%PDF'));
});

test('openPdf grants the viewer app a content URI on Android', async () => {
  await createViewerOn('android').openPdf(FILE);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: expect.stringMatching(/^content:.*\/Manual\.pdf$/),
    type: 'application/pdf',
    flags: 1,
  });
});

test('openPdf opens the share sheet when Android has no viewer app', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

  await createViewerOn('android').openPdf(FILE);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:/), expect.anything());
});

test('openPdf opens one viewer for a double tap on Android', async () => {
  const viewer = createViewerOn('android');

  await Promise.all([viewer.openPdf(FILE), viewer.openPdf(FILE)]);

  expect(startActivityAsync).toHaveBeenCalledTimes(1);
});

test('the iOS view loads a .pdf copy and may read only that file', async () => {
  const { View } = createViewerOn('ios');

  render(<View path={FILE.path} onError={jest.fn()} />);

  const { props } = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  expect(props.source.uri).toMatch(/\.pdf$/);
  expect(props.allowingReadAccessToURL).toBe(props.source.uri);
});

test('the iOS view reports a missing file', async () => {
  const { View } = createViewerOn('ios');
  const onError = jest.fn();

  render(<View path="user/missing" onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(expect.any(Error)));
});
