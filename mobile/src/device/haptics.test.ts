import { notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

test.each(['success', 'warning', 'error'])('play uses the system pattern for %s', (feedback) => {
  haptics.play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
