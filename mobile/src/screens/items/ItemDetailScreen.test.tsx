import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDefect,
  buildFallSystem,
  buildInspectionMutation,
  buildItem,
  createTestId,
} from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';

async function press(name) {
  const element = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(element));
}

async function openItem(item, { records, ...options } = {}) {
  const environment = await renderApp({ records: { items: [item], ...records }, ...options });
  await navigateTo('ItemDetail', { itemId: item.id });
  // The history has loaded.
  await screen.findByText(/^(Nothing has been recorded|Inspected: )/);
  return environment;
}

test.each([
  [/inspection is overdue/, { nextDueOn: '2027-01-09' }],
  [/past its expiry date/, { nextDueOn: '2027-01-09', expiresOn: '2027-01-09' }],
  [/stays out of service/, { openDefects: [buildDefect()] }],
  [/Retired. Do not use./, { retiredOn: '2027-01-02' }],
])('the detail says why an item must not be used: %s', async (expectedText, fields) => {
  await openItem(buildItem(fields));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('an item that is due today has no warning', async () => {
  await openItem(buildItem({ nextDueOn: '2027-01-10' }));

  expect(screen.getByRole('button', { name: 'Inspect' })).toBeVisible();
  expect(screen.queryByText('Do not use')).toBeNull();
});

test('a sound component names the failed system that stops it', async () => {
  const system = buildFallSystem({ openDefects: [buildDefect()] });

  await openItem(buildItem({ systemId: system.id }), { records: { fallSystems: [system] } });

  expect(screen.getByText('Its fall system, Roof lifeline, is out of service.')).toBeVisible();
});

test('an open defect is listed with its note', async () => {
  await openItem(buildItem({ openDefects: [buildDefect({ note: 'Cut at the eye' })] }));

  expect(screen.getByText('Cut at the eye')).toBeVisible();
});

test('a retired item cannot be inspected', async () => {
  await openItem(buildItem({ retiredOn: '2027-01-02' }));

  expect(screen.queryByRole('button', { name: 'Inspect' })).toBeNull();
});

test('a document opens in the PDF viewer', async () => {
  const fileRef = createTestId();
  const { devices } = await openItem(buildItem({ documents: [{ name: 'Manual', fileRef }] }), {
    prepare: ({ server }) => server.seedFile(fileRef, Buffer.from('%PDF-1.4\n')),
  });

  await press('Manual, PDF');

  await waitFor(() =>
    expect(devices.pdfViewer.openPdf).toHaveBeenCalledWith(
      expect.objectContaining({ displayName: 'Manual.pdf' }),
    ),
  );
});

test('a document that cannot be downloaded is explained', async () => {
  await openItem(buildItem({ documents: [{ name: 'Manual', fileRef: createTestId() }] }));

  await press('Manual, PDF');

  expect(await screen.findByText("The document didn't open")).toBeVisible();
});

test('the timeline shows an inspection with its inspector and time', async () => {
  const item = buildItem();

  await openItem(item, {
    prepare: ({ server }) => server.applyMutations([buildInspectionMutation(item.id, 'fit')]),
  });

  expect(await screen.findByText('Inspected: fit')).toBeVisible();
  expect(screen.getByText('Sam Rivera · today 10:00')).toBeVisible();
});

test('the timeline says that it is incomplete when it has never loaded and the phone is offline', async () => {
  const item = buildItem();
  await setOnline(await renderApp({ records: { items: [item] } }), false);

  await navigateTo('ItemDetail', { itemId: item.id });

  expect(await screen.findByText(/The full history loads when you have signal/)).toBeVisible();
});

test('deleting an item without inspections removes it after a confirmation', async () => {
  const { server } = await openItem(buildItem());

  await press('More actions');
  await press('Delete');
  await screen.findByText(/can't be undone/);
  await press('Delete');

  await waitFor(() => expect(server.getRecords().items.size).toBe(0));
});

test('deleting an inspected item is blocked, and retiring is offered', async () => {
  await openItem(buildItem({ inspectionCount: 1 }));

  await press('More actions');
  await press('Delete');

  expect(await screen.findByText(/Retire it instead/)).toBeVisible();
});

test('an unknown item is shown as gone', async () => {
  await renderApp();

  await navigateTo('ItemDetail', { itemId: createTestId() });

  expect(screen.getByText('This is no longer here')).toBeVisible();
});
