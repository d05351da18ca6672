import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderUi } from '../../../test/renderUi';
import {
  Button,
  CountTile,
  ErrorBoundary,
  List,
  QuantityStepper,
  SearchField,
  SectionList,
  SwitchRow,
  Text,
} from '.';

describe('Button', () => {
  it('ignores a press while loading', () => {
    const onPress = jest.fn();
    renderUi(<Button label="Save" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('SwitchRow', () => {
  it('reports the opposite state when pressed', () => {
    const onChange = jest.fn();
    renderUi(<SwitchRow title="Active" isChecked onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Active', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('CountTile', () => {
  it('shows no number while the count is unknown', () => {
    renderUi(<CountTile label="Overdue" count={undefined} />);

    expect(screen.getByLabelText('Overdue, Loading')).toHaveTextContent('Overdue');
  });
});

describe('SearchField', () => {
  it('empties the query when the clear button is pressed', () => {
    const onChangeText = jest.fn();
    renderUi(<SearchField placeholder="Serial" value="H-1" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('QuantityStepper', () => {
  function Stepper() {
    const [value, setValue] = useState(4);
    return (
      <QuantityStepper
        accessibilityLabel="Quantity"
        value={value}
        onChange={setValue}
        maximum={5}
      />
    );
  }

  it('stops at the maximum when increased repeatedly', () => {
    renderUi(<Stepper />);

    fireEvent.press(screen.getByRole('button', { name: 'Increase Quantity' }));
    fireEvent.press(screen.getByRole('button', { name: 'Increase Quantity' }));

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  });

  it.each(['6', '1.5', '-2', 'x', ''])(
    'keeps the typed text "%s" for the form to refuse',
    (text) => {
      renderUi(<Stepper />);

      fireEvent.changeText(screen.getByLabelText('Quantity'), text);

      expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(text);
    },
  );
});

describe('List', () => {
  const listProps = {
    getKey: String,
    renderItem: (item) => <Text>Row {item}</Text>,
    emptyState: <Text>No rows</Text>,
  };

  it('shows a skeleton instead of the empty state while loading', async () => {
    renderUi(<List items={undefined} {...listProps} />);

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No rows')).toBeNull();
  });

  it('shows the empty state when there are no items', async () => {
    renderUi(<List items={[]} {...listProps} />);

    expect(await screen.findByText('No rows')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 20,000 items', async () => {
    renderUi(<List items={[...Array(20_000).keys()]} {...listProps} />);

    expect((await screen.findAllByText(/^Row/)).length).toBeLessThan(100);
  });

  it('omits the label of a section without items', async () => {
    const sections = [
      { key: 'overdue', label: 'Overdue', items: [] },
      { key: 'january', label: 'January', items: [1] },
    ];
    renderUi(<SectionList sections={sections} {...listProps} />);

    expect(await screen.findByRole('heading')).toHaveTextContent('January');
  });
});

describe('ErrorBoundary', () => {
  const renderError = new Error('render failed');
  let shouldThrow;

  function UnstableContent() {
    if (shouldThrow) throw renderError;
    return <Text>Content</Text>;
  }

  function renderBoundary() {
    const onError = jest.fn();
    renderUi(
      <ErrorBoundary onError={onError}>
        <UnstableContent />
      </ErrorBoundary>,
    );
    return onError;
  }

  beforeEach(() => {
    shouldThrow = true;
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => jest.restoreAllMocks());

  it('reports the error when a child throws', () => {
    expect(renderBoundary()).toHaveBeenCalledWith(renderError);
  });

  it('renders the children again on "Try again"', () => {
    renderBoundary();
    shouldThrow = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
