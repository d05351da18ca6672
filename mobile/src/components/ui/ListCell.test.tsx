import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return { onLayout, emitLayout: screen.getByTestId('cell').props.onLayout };
}

test('ListCell reports a late layout event to its current handler', () => {
  const { emitLayout } = renderCell();
  const currentHandler = jest.fn();

  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);
  emitLayout({});

  expect(currentHandler).toHaveBeenCalledTimes(1);
});

test('ListCell drops a layout event that arrives after it is unmounted', () => {
  const { onLayout, emitLayout } = renderCell();

  screen.unmount();
  emitLayout({});

  expect(onLayout).not.toHaveBeenCalled();
});
