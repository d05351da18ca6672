import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../test/renderUi';
import { AndroidDatePicker, IosDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** `getPickerProps` returns what the native picker was given. */
const PLATFORMS = [
  {
    platform: 'iOS',
    DatePicker: IosDatePicker,
    getPickerProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
    confirm: () => fireEvent.press(screen.getByRole('button', { name: 'Done' })),
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
  {
    platform: 'Android',
    DatePicker: AndroidDatePicker,
    getPickerProps: () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0],
    confirm() {},
    cancel: () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onDismiss(),
  },
];

function renderPicker(DatePicker, props = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderUi(<DatePicker title="First use" initialDate="2027-01-15" {...callbacks} {...props} />);
  return callbacks;
}

describe.each(PLATFORMS)('on $platform', ({ DatePicker, getPickerProps, confirm, cancel }) => {
  test.each([0, 23])('confirming returns the local date of an instant at hour %d', (hour) => {
    const { onConfirm } = renderPicker(DatePicker);

    act(() => getPickerProps().onValueChange({}, new Date(2027, 0, 1, hour, 30)));
    confirm();

    expect(onConfirm.mock.calls).toEqual([['2027-01-01']]);
  });

  test('cancelling confirms no date', () => {
    const { onConfirm, onCancel } = renderPicker(DatePicker);

    cancel();

    expect([onCancel.mock.calls.length, onConfirm.mock.calls.length]).toEqual([1, 0]);
  });

  test('the picker opens on the maximum date when the initial date is after it', () => {
    renderPicker(DatePicker, { maximumDate: '2026-12-31' });

    expect(getPickerProps().value).toEqual(new Date(2026, 11, 31, 12));
  });
});

test('unmounting closes the Android dialog without a callback', () => {
  const { onCancel } = renderPicker(AndroidDatePicker);
  const { onDismiss } = jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  jest.mocked(DateTimePickerAndroid.dismiss).mockImplementationOnce(onDismiss);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenLastCalledWith('date');
  expect(onCancel).not.toHaveBeenCalled();
});
