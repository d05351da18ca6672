import { screen, waitFor } from '@testing-library/react-native';

import { buildInspectionMutation, buildItem } from '../../../test/builders';
import { SAMPLE_PNG_BASE64 } from '../../../test/fakeDevices/sampleFiles';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const EVENTS_PER_PAGE = 50;

/** An item whose failed inspection is on the second page of its history. */
async function startWithHistory({ isSignatureUploaded = true } = {}) {
  const item = buildItem();
  const { type, recordId, payload } = buildInspectionMutation(item.id, 'unfit', {
    note: 'Cut <b>webbing</b>',
  });
  const wash = { type: 'item.service', recordId: item.id, payload: { reason: 'wash' } } as const;
  const environment = await renderApp({
    records: { items: [item] },
    prepare({ server }) {
      server.applyMutations([{ type, recordId, payload }]);
      server.applyMutations(Array(EVENTS_PER_PAGE).fill(wash));
      if (isSignatureUploaded)
        server.seedFile(payload.signatureRef, Buffer.from(SAMPLE_PNG_BASE64, 'base64'));
    },
  });
  return { environment, item };
}

async function printCard({ environment, item }: Awaited<ReturnType<typeof startWithHistory>>) {
  const { pdfPrinter, pdfViewer } = environment.devices;
  await navigateTo('RecordCard', { itemId: item.id });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Open PDF' })).toBeEnabled());
  await pressButton('Open PDF');
  await waitFor(() => expect(pdfViewer.openPdf).toHaveBeenCalledTimes(1));
  return pdfPrinter.printToPdf.mock.lastCall?.[0];
}

test('the card has each inspection with its remarks and signature, from every page of history', async () => {
  const markup = await printCard(await startWithHistory());

  expect(markup).toContain('Inspected: unfit');
  expect(markup).toContain('<b>Fail:</b>');
  expect(markup).toContain(SAMPLE_PNG_BASE64);
  expect(markup).not.toContain('Incomplete history');
});

test('the card prints markup in a remark as text', async () => {
  const markup = await printCard(await startWithHistory());

  expect(markup).toContain('Cut &lt;b&gt;webbing&lt;/b&gt;');
});

test('the card says that it is incomplete when the phone is offline', async () => {
  const context = await startWithHistory();
  await setOnline(context.environment, false);

  expect(await printCard(context)).toContain('Incomplete history');
});

test('the card says that it is incomplete when a signature is not uploaded yet', async () => {
  const markup = await printCard(await startWithHistory({ isSignatureUploaded: false }));

  expect(markup).toContain('Signature not available');
  expect(markup).toContain('Incomplete history');
});

describe("the manufacturer's contact details", () => {
  const contact = 'Via Roma 1, Lecco';

  it('are printed after they are entered on an item that was stored without the field', async () => {
    const item = buildItem({ manufacturerContact: undefined });
    const environment = await renderApp({ records: { items: [item] } });
    await navigateTo('ItemForm', { itemId: item.id });
    await fillField("Manufacturer's contact details", contact);
    await pressButton('Save');
    await screen.findByText('Saved');

    expect(await printCard({ environment, item })).toContain(contact);
  });

  it('come from another item of the same manufacturer only', async () => {
    const item = buildItem({ manufacturer: 'Altura' });
    const items = [
      buildItem({ manufacturer: 'Kestrel', manufacturerContact: 'High Street 2' }),
      buildItem({ manufacturer: 'ALTURA', manufacturerContact: contact }),
      item,
    ];
    const environment = await renderApp({ records: { items } });

    expect(await printCard({ environment, item })).toContain(contact);
  });
});
