import {
  createAndroidNfcModule,
  createIosNfcModule,
  IOS_ERROR_CODES,
} from '../../../test/deviceMocks/nativeNfcModule';
import { createFakeAppLifecycle } from '../../../test/fakeDevices/fakeAppLifecycle';
import { createFakeCrashReporter } from '../../../test/fakeDevices/fakeCrashReporter';

const NTAG_UID = '043A98CABB2B80';
const ICODE_UID = 'E00401007E113CAD';

const TAGS = {
  ios: { ntag: { id: NTAG_UID, tech: 'mifare' }, icode: { id: ICODE_UID, tech: 'iso15693' } },
  android: {
    ntag: { id: NTAG_UID, techTypes: ['android.nfc.tech.NfcA'] },
    icode: { id: 'AD3C117E000104E0', techTypes: ['android.nfc.tech.NfcV'] },
  },
};

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** The library picks its platform and native module on import, so each test imports it afresh. */
function setUpReader(platform) {
  jest.resetModules();
  const { DeviceEventEmitter, Linking, NativeModules, Platform } =
    jest.requireActual('react-native');
  const createModule = platform === 'ios' ? createIosNfcModule : createAndroidNfcModule;
  const { phone, nativeModule } = createModule((name, event) =>
    DeviceEventEmitter.emit(name, event),
  );
  Platform.OS = platform;
  NativeModules.NfcManager = nativeModule;

  const appLifecycle = createFakeAppLifecycle();
  const crashReporter = createFakeCrashReporter();
  const reader = jest.requireActual('./nfcReader').createNfcReader(appLifecycle, crashReporter);
  const controller = new AbortController();
  const options = { promptMessage: 'Hold the phone to the tag', signal: controller.signal };
  return { reader, phone, options, controller, appLifecycle, crashReporter, Linking };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('on %s', (platform) => {
  const { ntag, icode } = TAGS[platform];

  test.each([
    ['an NTAG', ntag, NTAG_UID],
    ['an ICODE', icode, ICODE_UID],
  ])('scanTag returns the UID of %s before the reader has closed', async (_name, tag, tagUid) => {
    const { reader, phone, options } = setUpReader(platform);
    const scan = reader.scanTag(options);
    await advanceTime();

    phone.presentTag(tag);

    expect(await scan).toEqual({ outcome: 'tag', tagUid });
  });

  test('scanTag releases the reader after a read', async () => {
    const { reader, phone, options } = setUpReader(platform);
    void reader.scanTag(options);
    await advanceTime();

    phone.presentTag(ntag);
    await advanceTime(2000);

    expect(phone).toMatchObject(
      platform === 'ios' ? { isSheetOpen: false } : { readerModeFlags: 0 },
    );
  });

  test('scanTag reads a tag when it starts right after the previous read', async () => {
    const { reader, phone, options } = setUpReader(platform);
    const firstScan = reader.scanTag(options);
    await advanceTime();
    phone.presentTag(ntag);
    await firstScan;

    const secondScan = reader.scanTag(options);
    await advanceTime(5000);
    phone.presentTag(icode);

    expect(await secondScan).toEqual({ outcome: 'tag', tagUid: ICODE_UID });
  });

  test('a new scan cancels the running one and gets the tag', async () => {
    const { reader, phone, options } = setUpReader(platform);
    const firstScan = reader.scanTag(options);
    await advanceTime();

    const secondScan = reader.scanTag(options);
    await advanceTime(5000);
    phone.presentTag(ntag);

    expect([await firstScan, await secondScan]).toEqual([
      { outcome: 'cancelled' },
      { outcome: 'tag', tagUid: NTAG_UID },
    ]);
  });

  test('scanTag ends as cancelled when its signal aborts', async () => {
    const { reader, options, controller } = setUpReader(platform);
    const scan = reader.scanTag(options);
    await advanceTime();

    controller.abort();

    expect(await scan).toEqual({ outcome: 'cancelled' });
  });

  test('scanTag never opens the reader when its signal is already aborted', async () => {
    const { reader, phone, options, controller } = setUpReader(platform);
    controller.abort();

    void reader.scanTag(options);
    await advanceTime();

    expect(phone).toMatchObject(
      platform === 'ios' ? { isSheetOpen: false } : { readerModeFlags: 0 },
    );
  });

  test('scanTag times out after 60 s without a tag', async () => {
    const { reader, options } = setUpReader(platform);
    const scan = reader.scanTag(options);

    await advanceTime(60_000);

    expect(await scan).toEqual({ outcome: 'timeout' });
  });

  test('scanTag ends as unsupported without NFC hardware', async () => {
    const { reader, phone, options } = setUpReader(platform);
    phone.hasHardware = false;

    expect(await reader.scanTag(options)).toEqual({ outcome: 'unsupported' });
  });

  test('scanTags reports each tag until its signal aborts', async () => {
    const { reader, phone, options, controller } = setUpReader(platform);
    const onRead = jest.fn();
    void reader.scanTags({ ...options, onRead });

    for (const tag of [ntag, icode]) {
      await advanceTime(1000);
      phone.presentTag(tag);
    }
    await advanceTime(1000);
    controller.abort();
    phone.presentTag(ntag);
    await advanceTime(1000);

    expect(onRead.mock.calls.map(([read]) => read.tagUid)).toEqual([NTAG_UID, ICODE_UID]);
  });
});

describe('on ios only', () => {
  test.each([
    ['userCancel', 'cancelled'],
    ['timeout', 'timeout'],
    ['radioDisabled', 'disabled'],
    ['unexpected', 'readFailed'],
  ])('scanTag maps the %s error to %s', async (errorName, outcome) => {
    const { reader, phone, options } = setUpReader('ios');
    phone.sessionErrorCodes = [IOS_ERROR_CODES[errorName]];

    expect(await reader.scanTag(options)).toEqual({ outcome });
  });

  test('scanTag retries when the reader is busy once', async () => {
    const { reader, phone, options } = setUpReader('ios');
    phone.sessionErrorCodes = [IOS_ERROR_CODES.systemBusy];
    const scan = reader.scanTag(options);

    await advanceTime(2000);
    phone.presentTag(TAGS.ios.ntag);

    expect(await scan).toEqual({ outcome: 'tag', tagUid: NTAG_UID });
  });

  test('scanTag ends as busy when the reader is busy twice', async () => {
    const { reader, phone, options } = setUpReader('ios');
    phone.sessionErrorCodes = [IOS_ERROR_CODES.systemBusy, IOS_ERROR_CODES.systemBusy];
    const scan = reader.scanTag(options);

    await advanceTime(2000);

    expect(await scan).toEqual({ outcome: 'busy' });
  });

  test('scanTag reports a missing entitlement to the crash reporter', async () => {
    const { reader, phone, options, crashReporter } = setUpReader('ios');
    phone.sessionErrorCodes = [IOS_ERROR_CODES.securityViolation];

    await reader.scanTag(options);

    expect(String(crashReporter.recordedErrors)).toContain('entitlement');
  });

  test('scanTags shows the message that onRead returns in the sheet', async () => {
    const { reader, phone, options } = setUpReader('ios');
    void reader.scanTags({ ...options, onRead: () => '1 added' });
    await advanceTime();

    phone.presentTag(TAGS.ios.ntag);
    await advanceTime();

    expect(phone.alertMessage).toBe('1 added');
  });

  test.each([
    ['userCancel', 'cancelled'],
    ['timeout', 'timeout'],
  ])('scanTags maps %s between two requests to %s', async (errorName, outcome) => {
    const { reader, phone, options } = setUpReader('ios');
    const scan = reader.scanTags({ ...options, onRead() {} });
    await advanceTime();
    phone.presentTag(TAGS.ios.ntag);
    await advanceTime();

    phone.closeSheet(IOS_ERROR_CODES[errorName]);
    await advanceTime(1000);

    expect(await scan).toEqual({ outcome });
  });

  test("openSettings opens the app's settings page", async () => {
    const { reader, Linking } = setUpReader('ios');

    await reader.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('on android only', () => {
  test('scanTag ends as disabled when NFC is off', async () => {
    const { reader, phone, options } = setUpReader('android');
    phone.isEnabled = false;

    expect(await reader.scanTag(options)).toEqual({ outcome: 'disabled' });
  });

  test('scanTags ends as disabled when NFC is turned off during the scan', async () => {
    const { reader, phone, options } = setUpReader('android');
    const scan = reader.scanTags({ ...options, onRead() {} });
    await advanceTime();

    phone.switchNfc(false);

    expect(await scan).toEqual({ outcome: 'disabled' });
  });

  test('reader mode stays on for a moment after a read, so no other app gets the tag', async () => {
    const { reader, phone, options } = setUpReader('android');
    void reader.scanTag(options);
    await advanceTime();

    phone.presentTag(TAGS.android.ntag);
    await advanceTime(1000);

    expect(phone.readerModeFlags).toBe(0x89);
  });

  test('getAvailability retries when the app has no activity yet', async () => {
    const { reader, phone } = setUpReader('android');
    phone.hasActivity = false;
    const availability = reader.getAvailability();
    await advanceTime();

    phone.hasActivity = true;
    await advanceTime(500);

    expect(await availability).toBe('available');
  });

  test('subscribers learn on foreground that NFC was turned on', async () => {
    const { reader, phone, appLifecycle } = setUpReader('android');
    const listener = jest.fn();
    phone.isEnabled = false;
    await reader.getAvailability();
    reader.subscribeToAvailability(listener);

    appLifecycle.setForeground(false);
    phone.isEnabled = true;
    appLifecycle.setForeground(true);
    await advanceTime();

    expect(listener.mock.calls).toEqual([['available']]);
  });

  test('openSettings opens the NFC settings page', async () => {
    const { reader, phone } = setUpReader('android');

    await reader.openSettings();

    expect(phone.isSettingsPageOpen).toBe(true);
  });
});
