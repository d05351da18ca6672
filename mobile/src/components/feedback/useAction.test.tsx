import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/ApiError';
import { ActionBar, Button, TextField } from '@/components/ui';
import { MutationRefusedError } from '@/sync/enqueue';

import { renderUi } from '../../../test/renderUi';
import { useFormSubmit } from './useAction';

function SerialForm({ save }) {
  const form = useForm({ defaultValues: { serial: 'H-1' } });
  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, save);
  return (
    <>
      <TextField control={form.control} name="serial" label="Serial" />
      <ActionBar errorMessage={errorMessage}>
        <Button label="Save" isLoading={isSubmitting} onPress={submit} />
      </ActionBar>
    </>
  );
}

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

function submitWithFailure(error) {
  const save = jest.fn().mockRejectedValueOnce(error);
  const { devices } = renderUi(<SerialForm save={save} />);
  pressSave();
  return { save, devices };
}

describe('useFormSubmit', () => {
  const fieldRefusal = new MutationRefusedError(
    { code: 'validationFailed', fields: { serial: 'duplicate' } },
    0,
  );

  it('saves once when Save is pressed twice', async () => {
    const save = jest.fn(async () => {});
    renderUi(<SerialForm save={save} />);

    pressSave();
    pressSave();

    await waitFor(() => expect(save.mock.calls).toEqual([[{ serial: 'H-1' }]]));
  });

  it('shows a slow save as busy', async () => {
    renderUi(<SerialForm save={() => new Promise(() => {})} />);

    pressSave();

    expect(await screen.findByRole('button', { name: 'Save', busy: true })).toBeOnTheScreen();
  });

  it('explains an unreachable server', async () => {
    submitWithFailure(ApiError.fromNetworkFailure());

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  });

  it("shows a refused field's error beside the field", async () => {
    submitWithFailure(fieldRefusal);

    expect(await screen.findByText('This is already in use')).toBeOnTheScreen();
  });

  it('saves again after a field was refused', async () => {
    const { save } = submitWithFailure(fieldRefusal);
    await screen.findByText('This is already in use');

    pressSave();

    await waitFor(() => expect(save).toHaveBeenCalledTimes(2));
  });

  it('reports an unexpected error to the crash reporter', async () => {
    const error = new TypeError('unexpected');

    const { devices } = submitWithFailure(error);

    await waitFor(() => expect(devices.crashReporter.recordedErrors).toEqual([error]));
  });
});
