import { createCrashReporter } from './crashReporter';

const PACKAGE_NAME = '@react-native-firebase/crashlytics';

function mockCrashlytics(overrides = {}) {
  const api = {
    getCrashlytics: () => 'instance',
    recordError: jest.fn(),
    setUserId: jest.fn(),
    ...overrides,
  };
  jest.doMock(PACKAGE_NAME, () => api);
  return api;
}

beforeEach(() => jest.resetModules());
afterEach(() => jest.restoreAllMocks());

test('recordError passes an error to Crashlytics', () => {
  const api = mockCrashlytics();
  const error = new Error('outbox write failed');

  createCrashReporter().recordError(error);

  expect(api.recordError).toHaveBeenCalledWith('instance', error);
});

test('recordError sends only the type of a value that is not an error', () => {
  const api = mockCrashlytics();

  createCrashReporter().recordError({ serial: 'K-0098' });

  expect(api.recordError).toHaveBeenCalledWith('instance', new Error('thrown object'));
});

test('setUserId clears the id with an empty string', () => {
  const api = mockCrashlytics();

  createCrashReporter().setUserId(null);

  expect(api.setUserId).toHaveBeenCalledWith('instance', '');
});

test('recordError logs the error in a build without the native module', () => {
  jest.doMock(PACKAGE_NAME, () => {
    throw new Error('Native module not found');
  });
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('outbox write failed');

  createCrashReporter().recordError(error);

  expect(warnSpy).toHaveBeenCalledWith(error);
});

test('setUserId does nothing in a build without a Firebase app', () => {
  const api = mockCrashlytics({
    getCrashlytics() {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    },
  });

  createCrashReporter().setUserId('user');

  expect(api.setUserId).not.toHaveBeenCalled();
});
