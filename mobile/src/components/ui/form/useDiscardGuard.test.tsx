import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderUi } from '../../../../test/renderUi';
import { Button, Header, useDiscardGuard } from '..';

const Stack = createNativeStackNavigator();

function ListScreen({ navigation }) {
  return <Button label="Open" onPress={() => navigation.navigate('Form')} />;
}

function FormScreen({ navigation, route }) {
  const releaseGuard = useDiscardGuard(route.params.hasChanges);
  function save() {
    releaseGuard();
    navigation.goBack();
  }
  return (
    <>
      <Header title="Form" />
      <Button label="Save" onPress={save} />
    </>
  );
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

async function openForm(initialParams) {
  renderUi(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Form" component={FormScreen} initialParams={initialParams} />
    </Stack.Navigator>,
  );
  await pressButton('Open');
}

describe('useDiscardGuard', () => {
  it('leaves without a question when nothing changed', async () => {
    await openForm({ hasChanges: false });

    await pressButton('Back');

    expect(screen.queryByText('Form')).toBeNull();
  });

  it('stays when the user keeps editing', async () => {
    await openForm({ hasChanges: true });

    await pressButton('Back');
    await pressButton('Keep editing');
    await act(() => new Promise(requestAnimationFrame));

    expect(screen.getByText('Form')).toBeOnTheScreen();
  });

  it('leaves when the user discards the changes', async () => {
    await openForm({ hasChanges: true });

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Form')).toBeNull());
  });

  it('leaves without a question after a save', async () => {
    await openForm({ hasChanges: true });

    await pressButton('Save');

    expect(screen.queryByText('Form')).toBeNull();
  });
});
