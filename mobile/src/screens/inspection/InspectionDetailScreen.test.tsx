import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildInspectionMutation, buildItem, createTestId } from '../../../test/builders';
import { SAMPLE_PNG_BASE64 } from '../../../test/fakeDevices/sampleFiles';
import { passRemaining, signAndSave, waitForInspections } from '../../../test/inspectionSteps';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressControl } from '../../../test/userActions';

/** Opens a colleague's inspection whose report was never uploaded. */
async function openColleagueInspection({
  role = 'admin' as 'admin' | 'inspector',
  isSignatureUploaded = true,
} = {}) {
  const item = buildItem();
  const { type, recordId, payload } = buildInspectionMutation(item.id, 'fit');
  const environment = await renderApp({
    role,
    records: { items: [item] },
    prepare({ server }) {
      const userId = createTestId();
      server.seedMember({ role: 'inspector', id: userId });
      server.applyMutations([{ type, recordId, payload }], { userId });
      if (isSignatureUploaded)
        server.seedFile(payload.signatureRef, Buffer.from(SAMPLE_PNG_BASE64, 'base64'));
    },
  });
  await navigateTo('InspectionDetail', { inspectionId: recordId });
  await screen.findByText('Signed by');
  return { ...environment, item, payload };
}

describe('report', () => {
  it('acceptance check 11: the timeline shows the inspector and time, and opens the report', async () => {
    const item = buildItem();
    const { devices } = await renderApp({ records: { items: [item] } });
    await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
    await passRemaining();
    await signAndSave();

    await navigateTo('ItemDetail', { itemId: item.id });
    expect(await screen.findByText('Inspected: fit')).toBeOnTheScreen();
    expect(screen.getAllByText('Sam Rivera · today 10:00')).not.toHaveLength(0);
    await pressControl(/^Report/);

    await waitFor(() => expect(devices.pdfViewer.openPdf).toHaveBeenCalledTimes(1));
  });

  it('keeps the inspection and retries the report when printing fails', async () => {
    const item = buildItem();
    const environment = await renderApp({ records: { items: [item] } });
    jest
      .mocked(environment.devices.pdfPrinter.printToPdf)
      .mockRejectedValueOnce(new Error('timeout'));
    await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
    await passRemaining();
    await signAndSave();
    await screen.findByText(/^The PDF isn't ready/);

    await pressControl('Open report');

    await waitForInspections(environment, 1);
    await waitFor(() => expect(environment.devices.pdfViewer.openPdf).toHaveBeenCalledTimes(1));
  });

  it('is printed after signing while the server does not answer', async () => {
    const item = buildItem();
    const { server, devices } = await renderApp({ records: { items: [item] } });
    server.intercept('downloadFile', () => new Promise(() => {}));
    await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
    await passRemaining();

    await signAndSave();

    await waitFor(() => expect(devices.pdfPrinter.printToPdf).toHaveBeenCalledTimes(1));
  });

  it('is generated and uploaded by a reader while the server lacks it', async () => {
    const { server, payload } = await openColleagueInspection();

    await pressControl('Open report');

    await waitFor(() => expect(server.getFile(payload.reportRef)).toBeDefined());
  });

  it('is not generated while the signature is not uploaded', async () => {
    const { devices } = await openColleagueInspection({ isSignatureUploaded: false });

    await pressControl('Open report');

    await screen.findByText(/^The PDF isn't ready/);
    expect(devices.pdfPrinter.printToPdf).not.toHaveBeenCalled();
  });
});

describe('voiding', () => {
  it('shows the inspection as void with its reason', async () => {
    await openColleagueInspection();

    await pressControl(/^Void this inspection/);
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong harness');
    await pressControl('Void inspection');

    expect(await screen.findByText(/^Voided by Sam Rivera .*: Wrong harness$/)).toBeOnTheScreen();
  });

  it('opens a report that says void, in place of the stored one', async () => {
    const { devices } = await openColleagueInspection();
    await pressControl('Open report');
    await waitFor(() => expect(devices.pdfViewer.openPdf).toHaveBeenCalledTimes(1));
    await pressControl(/^Void this inspection/);
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong harness');
    await pressControl('Void inspection');
    await screen.findByText(/^Voided by/);

    await pressControl('Open report');

    await waitFor(() => expect(devices.pdfViewer.openPdf).toHaveBeenCalledTimes(2));
    const [{ path }] = devices.pdfViewer.openPdf.mock.lastCall;
    const content = Buffer.from(await devices.fileStore.readBase64(path), 'base64').toString();
    expect(content).toContain('Wrong harness');
  });

  it('needs a reason', async () => {
    const { server } = await openColleagueInspection();

    await pressControl(/^Void this inspection/);
    await pressControl('Void inspection');

    expect(screen.getByLabelText('Reason')).toBeOnTheScreen();
    expect(server.listInspections()).toMatchObject([{ void: null }]);
  });

  it('is disabled offline', async () => {
    const environment = await openColleagueInspection();

    await setOnline(environment, false);

    expect(screen.getByRole('button', { name: /^Void this inspection/ })).toBeDisabled();
  });

  it("is not offered to an inspector for a colleague's inspection", async () => {
    await openColleagueInspection({ role: 'inspector' });

    expect(screen.queryByText('Void this inspection')).toBeNull();
  });
});
