import { expect, PRODUCTS, SAMPLE_FILES, t, test } from '../harness';
import {
  addPointPhoto,
  failPoint,
  passMember,
  passRemaining,
  saveInspection,
  scanTag,
  signInspection,
  startInspection,
} from '../steps/inspection';
import { chooseItemAction, matchPart } from '../steps/items';

const STITCHING = 'fullBodyHarness.stitching';

async function captureReport(device, name) {
  await device.press(t('inspection:detail.openReport'));
  (await device.readOpenedPdf()).capturePages(name);
}

test('passing inspection, report and void', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company.withAuthor(demo.inspector));
  await scanTag(device, demo.items.inService.tagUid);
  await startInspection(device);
  await expect(device.getText(t('inspection:title'))).toBeVisible();
  await device.captureScreen('inspection/checklist-empty');
  await passRemaining(device);
  await device.press(t('inspection:reviewAndSign'));
  await device.drawSignature();
  await device.captureScreen('inspection/review-fit');
  await saveInspection(device);
  await expect(device.getButton(t('inspection:detail.openReport'))).toBeEnabled();
  await device.captureScreen('inspection/result-fit', { fullHeight: true });

  await captureReport(device, 'inspection/report-fit');
  await device.press(t('common:actions.back'));

  await device.press(matchPart(t('inspection:void.hint')));
  await device.fill(t('inspection:reasonLabel'), 'Recorded on the wrong harness');
  await device.captureScreen('inspection/void-reason');
  await device.press(t('inspection:void.confirm'));
  await expect(device.getText(t('inspection:state.void'))).toBeVisible();
  await device.captureScreen('inspection/detail-void');
});

test('failed inspection with long text', async ({ company, openDevice }) => {
  const item = company.addItem({
    unitId: company.addUnit({ name: 'Offshore platform maintenance and rope access department' })
      .id,
    model: 'Summit Pro Evolution <International> & "Rescue" with integrated chest ascender',
    serial: 'W'.repeat(60),
  });
  const tagUid = company.bindTag(item);
  const device = await openDevice(company, { isOffline: true });
  await scanTag(device, tagUid);
  await startInspection(device);
  await failPoint(device, STITCHING, 'Cut stitching at the dorsal ring');
  await addPointPhoto(device, STITCHING, SAMPLE_FILES.photo);
  await device.captureScreen('inspection/checklist-failed', { fullHeight: true });
  await failPoint(
    device,
    'fullBodyHarness.buckles',
    '</td><script>alert(1)</script> Buckle slips. '.repeat(30),
  );
  await passRemaining(device);
  await device.press(t('inspection:reviewAndSign'));
  await device.drawSignature();
  await device.captureScreen('inspection/review-unfit');
  await saveInspection(device);
  await device.captureScreen('inspection/result-unfit-offline');
  await captureReport(device, 'inspection/report-long-text');
});

test('open defect, expiry and a changed record', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await scanTag(device, demo.items.fallArrest.tagUid);
  await startInspection(device);
  await passRemaining(device);
  await device.press(new RegExp(`^${t('inspection:defect.resolved')}:`));
  await device.captureScreen('inspection/checklist-defect');

  await device.restart();
  await scanTag(device, demo.items.expired.tagUid);
  await chooseItemAction(device, t('items:actions.inspect'));
  await expect(device.getText(t('inspection:serviceLifeEnd.message'))).toBeVisible();
  await device.captureScreen('inspection/checklist-expired');

  const { id, version } = await demo.company.getRecord('items', demo.items.fallArrest.id);
  demo.company.enqueueMutation('item.update', id, { serial: 'CORRECTED-1' }, version);
  await demo.company.flush();
  await device.restart();
  await expect(device.getButton(matchPart(t('inspection:resume.title')))).toBeVisible();
  await device.captureScreen('inspection/home-draft');
  await device.press(matchPart(t('inspection:resume.title')));
  await expect(device.getText(t('inspection:changes.title'))).toBeVisible();
  await device.captureScreen('inspection/checklist-changed');
});

test('kit inspection', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const members = [PRODUCTS.harness, PRODUCTS.connector, PRODUCTS.lanyard, PRODUCTS.rope].map(
    (product) => company.addItem({ unitId, product }),
  );
  const tagUid = company.bindTag(
    company.addKit({ unitId, name: 'Rope kit 04', code: 'RK-04' }, members),
    'kit',
  );
  const device = await openDevice(company);
  await scanTag(device, tagUid);
  await startInspection(device);
  await passMember(device);
  await passMember(device);
  await failPoint(device, 'lanyard.stitching', 'Cut stitching at the eye');
  await device.captureScreen('inspection/kit-checklist');
  await device.press(t('inspection:steps.list'));
  await device.captureScreen('inspection/kit-items');
  await device.press(matchPart(members[2].serial));
  await passMember(device);
  await device.press(t('inspection:absent.title'));
  await device.captureScreen('inspection/kit-absent');
  await device.press(t('inspection:reviewAndSign'));
  await device.drawSignature();
  await device.captureScreen('inspection/kit-review');
  await saveInspection(device);
  await device.captureScreen('inspection/kit-result');
  await captureReport(device, 'inspection/report-kit');
});

test('fall system inspection', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const system = company.addFallSystem(
    { unitId, locationNote: 'North roof, from the stair hatch to the skylights' },
    [company.addItem({ unitId, product: PRODUCTS.anchor })],
  );
  const tagUid = company.bindTag(system, 'fallSystem');
  const device = await openDevice(company);
  await scanTag(device, tagUid);
  await startInspection(device);
  await passRemaining(device);
  await device.captureScreen('inspection/system-checklist');
  await device.press(t('inspection:nextItem'));
  await passRemaining(device);
  await signInspection(device);
  await captureReport(device, 'inspection/report-system');
});
