import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../../test/renderUi';
import { ActionBar, Button, Field, IconButton, Notice, useToast } from '.';

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

describe('a screen reader', () => {
  it('speaks why a save failed', () => {
    const { devices } = renderUi(<ActionBar errorMessage="No signal">{null}</ActionBar>);

    expect(devices.screenReader.announce).toHaveBeenCalledWith('No signal');
  });

  it('speaks the error of a field after its label', () => {
    const { devices } = renderUi(
      <Field label="Serial" error="Already in use">
        {null}
      </Field>,
    );

    expect(devices.screenReader.announce).toHaveBeenCalledWith('Serial, Already in use');
  });

  it('speaks a toast', () => {
    const { devices } = renderUi(<SaveButton />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(devices.screenReader.announce).toHaveBeenCalledWith('Saved');
  });

  it('does not interrupt for a notice that only informs', () => {
    const { devices } = renderUi(<Notice message="Tags are next to the label" />);

    expect(devices.screenReader.announce).not.toHaveBeenCalled();
  });

  it('does not repeat an error when it renders again', () => {
    const { devices } = renderUi(<Notice tone="danger" message="No signal" />);

    screen.rerender(<Notice tone="danger" message="No signal" />);

    expect(devices.screenReader.announce).toHaveBeenCalledTimes(1);
  });

  it('reads the badge of an icon button as its value', () => {
    renderUi(
      <IconButton icon="options" accessibilityLabel="Filter" badgeCount={2} onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button', { name: 'Filter' })).toHaveAccessibilityValue({ text: '2' });
  });
});
