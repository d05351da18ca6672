import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';

const DAY_MS = 86_400_000;
const IOS_PENDING_LIMIT = 64;

let mockPhone;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id, { name }) => mockPhone.channels.set(id, name),
  getPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
  // Android 13 shows its prompt only once a channel exists.
  requestPermissionsAsync: async () => ({
    granted: mockPhone.channels.size > 0,
    canAskAgain: true,
  }),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.pendingRequests.clear(),
  dismissAllNotificationsAsync: jest.fn(),
  async scheduleNotificationAsync(request) {
    if (request.trigger.type !== 'date') throw new Error('notification would fire immediately');
    if (request.trigger.date <= new Date()) throw new Error('time interval must be greater than 0');
    mockPhone.pendingRequests.set(request.identifier, request);
  },
  addNotificationResponseReceivedListener(listener) {
    mockPhone.tapListeners.add(listener);
    return { remove: () => mockPhone.tapListeners.delete(listener) };
  },
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse: () => (mockPhone.lastResponse = null),
}));

function createReminder(dayOffset) {
  const triggerAt = new Date(Date.now() + dayOffset * DAY_MS);
  return { id: `day ${dayOffset}`, title: 'Due', body: '3 items', triggerAt, companyId: 'company' };
}

function tapNotification(companyId) {
  mockPhone.lastResponse = { notification: { request: { content: { data: { companyId } } } } };
  mockPhone.tapListeners.forEach((listener) => listener(mockPhone.lastResponse));
}

const getPendingIds = () => [...mockPhone.pendingRequests.keys()];

beforeEach(() => {
  mockPhone = { channels: new Map(), pendingRequests: new Map(), tapListeners: new Set() };
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  test('replaceReminders keeps the earliest reminders, under the iOS limit', async () => {
    const reminders = Array.from({ length: 5000 }, (_, index) => createReminder(5000 - index));

    await createReminderScheduler().replaceReminders(reminders);

    expect(getPendingIds().length).toBeLessThan(IOS_PENDING_LIMIT);
    expect(getPendingIds()[0]).toBe('day 1');
  });

  test('replaceReminders skips reminders that are not in the future', async () => {
    await createReminderScheduler().replaceReminders([-1, 0, 1].map(createReminder));

    expect(getPendingIds()).toEqual(['day 1']);
  });

  test('replaceReminders leaves only the last list when calls overlap', async () => {
    const scheduler = createReminderScheduler();

    await Promise.all([
      scheduler.replaceReminders([1, 2, 3].map(createReminder)),
      scheduler.replaceReminders([4].map(createReminder)),
    ]);

    expect(getPendingIds()).toEqual(['day 4']);
  });
});

test('replaceReminders schedules on a named channel on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createReminderScheduler().replaceReminders([createReminder(1)]);

  const { channelId } = mockPhone.pendingRequests.get('day 1').trigger;
  expect(mockPhone.channels.get(channelId)).toBe('Deadlines');
});

test('replaceReminders dismisses delivered notifications when the list is empty', async () => {
  await createReminderScheduler().replaceReminders([]);

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('requestPermission gets a prompt on a fresh Android install', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createReminderScheduler().requestPermission()).toBe('granted');
});

test('subscribeToTaps reports the company of a tapped reminder', () => {
  const listener = jest.fn();
  createReminderScheduler().subscribeToTaps(listener);

  tapNotification('company');

  expect(listener.mock.calls).toEqual([['company']]);
});

test('subscribeToTaps reports the tap that launched the app only once', () => {
  const listener = jest.fn();
  const scheduler = createReminderScheduler();
  tapNotification('company');

  scheduler.subscribeToTaps(listener)();
  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['company']]);
});
