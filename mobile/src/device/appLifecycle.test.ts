import { AppState } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

test.each([
  ['a system sheet on iOS', ['inactive', 'active'], []],
  ['an app switch on iOS', ['inactive', 'background', 'active'], [false, true]],
  ['an app switch on Android', ['background', 'active'], [false, true]],
])('subscribe reports only real foreground changes during %s', (_name, states, expectedChanges) => {
  const changes = [];
  createAppLifecycle().subscribe((isForeground) => changes.push(isForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  states.forEach((state) => handleChange(state));

  expect(changes).toEqual(expectedChanges);
});
