import { act, fireEvent, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';

import { renderUi } from '../../../test/renderUi';

import { List } from './List';
import { Text } from './Text';

const pendingForever = new Promise(() => {});

describe('List', () => {
  it('draws only its committed items after a transition to more items was discarded', async () => {
    let setItems;
    let setSuffix;
    function TransitionBlocker({ items }) {
      return items.length > 1 ? use(pendingForever) : null;
    }
    function Names() {
      const [items, setItemsState] = useState([{ id: 'a' }]);
      const [suffix, setSuffixState] = useState('');
      [setItems, setSuffix] = [setItemsState, setSuffixState];
      return (
        <Suspense>
          <List
            items={items}
            getKey={({ id }) => id}
            renderItem={({ id }) => <Text>{id + suffix}</Text>}
            emptyState={null}
          />
          <TransitionBlocker items={items} />
        </Suspense>
      );
    }
    renderUi(<Names />);
    await screen.findByText('a');

    await act(async () => startTransition(() => setItems([{ id: 'a' }, { id: 'b' }])));
    await act(async () => setSuffix('!'));

    expect(screen.getAllByText(/!$/)).toHaveLength(1);
  });

  it('shows the rows beyond the visible ones after its scrollResetKey changes', async () => {
    function Numbers() {
      const [first, setFirst] = useState(0);
      return (
        <List
          items={Array.from({ length: 30 }, (_, index) => first + index)}
          getKey={String}
          renderItem={(item) => <Text>Row {item}</Text>}
          header={<Text onPress={() => setFirst(100)}>Filter</Text>}
          emptyState={null}
          visibleRowCount={2}
          scrollResetKey={String(first)}
        />
      );
    }
    renderUi(<Numbers />);

    fireEvent.press(await screen.findByText('Filter'));

    expect(await screen.findByText('Row 129')).toBeOnTheScreen();
  });
});
