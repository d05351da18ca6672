import { screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildItemCreatePayload, buildWorker } from '../../../test/builders';
import { createPickedDocument } from '../../../test/fakeDevices/sampleFiles';
import { pickDate } from '../../../test/pickDate';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressControl } from '../../../test/userActions';

/** Opens a new item whose required fields are already valid. */
async function openFilledForm(options) {
  const environment = await renderApp(options);
  await navigateTo('ItemForm', { prefill: buildItemCreatePayload() });
  return environment;
}

async function saveNewItem(server) {
  await pressButton('Save');
  await waitFor(() => expect(server.getRecords().items.size).toBe(1));
  return server.getRecords().items.toArray()[0];
}

test('acceptance check 3: first use on 1 January and 12 months give the next 1 January, in service', async () => {
  const { server } = await renderApp();
  await navigateTo('ItemForm');

  await fillField('Manufacturer', 'Altura');
  await fillField('Model', 'Summit Pro');
  await pressButton('Category');
  await pressControl(/^Full-body harness/, 'radio');
  await fillField('Serial number', 'H-1');
  await pickDate('Manufacture date', '2026-11-01');
  await pickDate('First use', '2027-01-01');
  await fillField('Inspection interval in months', '12');
  const item = await saveNewItem(server);

  expect(item.nextDueOn).toBe('2028-01-01');
  expect(await screen.findByText('1 Jan 2028')).toBeVisible();
  expect(screen.getByText('In service')).toBeVisible();
});

test('saving an empty form marks each required field', async () => {
  await renderApp();
  await navigateTo('ItemForm');

  await pressButton('Save');

  expect(await screen.findAllByText('Fill this in')).toHaveLength(5);
});

test('a duplicate serial is refused beside its field, and nothing typed is lost', async () => {
  const { server } = await openFilledForm({ records: { items: [buildItem({ serial: 'H-7' })] } });

  await fillField('Serial number', ' h-7 ');
  await pressButton('Save');

  expect(await screen.findByText('This is already in use')).toBeVisible();
  expect(screen.getByText(/Summit Pro · H-7 is already registered/)).toBeVisible();
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue(' h-7 ');
  expect(server.getRecords().items.size).toBe(1);
});

test('an interval of 61 months is refused with the allowed range', async () => {
  await openFilledForm();

  await fillField('Inspection interval in months', '61');
  await pressButton('Save');

  expect(await screen.findByText('Choose an interval from 1 to 60 months')).toBeVisible();
});

test('the expiry date follows the service life as it is typed', async () => {
  const { server } = await openFilledForm();

  await fillField('Service life in years', '1');
  await fillField('Service life in years', '10');

  expect((await saveNewItem(server)).expiresOn).toBe('2036-03-01');
});

test('the service life leaves an expiry date that the user chose', async () => {
  const { server } = await openFilledForm();

  await pickDate('Expiry date', '2030-05-05');
  await fillField('Service life in years', '10');

  expect((await saveNewItem(server)).expiresOn).toBe('2030-05-05');
});

test('a workwear category asks for a wash limit', async () => {
  const { server } = await openFilledForm();

  await pressButton(/^Category/);
  await pressControl(/^High-visibility/, 'radio');
  await fillField('Wash limit', '25');

  expect(await saveNewItem(server)).toMatchObject({ type: 'workwear', washLimit: 25 });
});

test('an attached PDF is saved under its name and uploaded', async () => {
  const { server } = await openFilledForm();

  await pressButton('Attach a PDF');
  await screen.findByText('manual');
  const { documents } = await saveNewItem(server);

  expect(documents).toEqual([{ name: 'manual', fileRef: expect.any(String) }]);
  await waitFor(() => expect(server.getFile(documents[0].fileRef)).toBeDefined());
});

test.each([
  [/notes.pdf isn't a PDF/, createPickedDocument('notes.pdf', 'plain text')],
  [/big.pdf is larger than 20 MB/, { ...createPickedDocument('big.pdf'), sizeBytes: 21 * 2 ** 20 }],
])('a file that cannot be attached is named: %s', async (expectedMessage, file) => {
  const { devices } = await openFilledForm();
  devices.documentPicker.pickDocument.mockResolvedValue(file);

  await pressButton('Attach a PDF');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a photo from the camera is saved with the item', async () => {
  const { server } = await openFilledForm();

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Replace photo' });

  expect((await saveNewItem(server)).photoRef).toEqual(expect.any(String));
});

test('a denied camera is explained, and the gallery still works', async () => {
  const { devices } = await openFilledForm();
  devices.camera.setPermission('requestable', 'blocked');

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await screen.findByText('Camera access is off');
  await pressButton('Choose from gallery');

  expect(await screen.findByRole('button', { name: 'Replace photo' })).toBeVisible();
});

test('a save that the phone cannot store is shown, and the form stays', async () => {
  const { devices } = await openFilledForm();
  devices.keyValueStore.failWrites();

  await pressButton('Save');

  expect(await screen.findByText(/^Not saved/)).toBeVisible();
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('H-NEW');
});

test('closing the form after typing asks before discarding', async () => {
  await openFilledForm();

  await fillField('Notes', 'Spare');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('an edit sends only the changed fields', async () => {
  const item = buildItem({ notes: 'Dry store' });
  const { server } = await renderApp({ records: { items: [item] } });
  await navigateTo('ItemForm', { itemId: item.id });

  await fillField('Model', 'Summit Pro 2');
  await pressButton('Save');

  await waitFor(() => expect(server.getRecords().items.get(item.id).version).toBe(2));
  const push = server.requests.find(({ operation }) => operation === 'pushMutations');
  expect(push.parameters[0].mutations[0].payload).toEqual({ model: 'Summit Pro 2' });
});

test('the unit of a held item cannot be edited', async () => {
  const worker = buildWorker();
  const item = buildItem({ holderWorkerId: worker.id });
  await renderApp({ records: { workers: [worker], items: [item] } });

  await navigateTo('ItemForm', { itemId: item.id });

  expect(screen.getByRole('button', { name: /^Unit/ })).toBeDisabled();
});
