import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test('pickImage gets a JPEG from iOS, which returns HEIC by default', async () => {
  jest.mocked(launchImageLibraryAsync).mockImplementation(async (options) => {
    const isCompatible = options.preferredAssetRepresentationMode === 'compatible';
    return { canceled: false, assets: [{ uri: isCompatible ? 'photo.jpg' : 'photo.heic' }] };
  });

  expect(await imagePicker.pickImage()).toEqual({ uri: 'photo.jpg' });
});

test('pickImage returns null on cancel', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('pickImage reports a failure on iOS only after the picker has slid away', async () => {
  jest.useFakeTimers();
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('unreadable image'));
  const onFailure = jest.fn();

  imagePicker.pickImage().catch(onFailure);

  await jest.advanceTimersByTimeAsync(400);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(onFailure).toHaveBeenCalled();
});
