import { expect, PRODUCTS, t, test } from '../harness';
import { chooseBulkModel, fillSerialRange, submitBulkProduct } from '../steps/scan';

test('bulk registration', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const product = PRODUCTS.connector;
  for (const serial of ['K-0100', 'K-0101']) company.addItem({ unitId, product, serial });
  company.addItem({ unitId });
  const device = await openDevice(company);

  async function captureState(name, text) {
    await expect(device.getText(text).first()).toBeVisible();
    await device.captureScreen(`bulk/${name}`);
  }

  await chooseBulkModel(device, product.model);
  await captureState('product', t('bulk:models.applied'));
  await device.fill(t('items:fields.manufacturer'), '');
  await device.fill(t('items:fields.model'), '');
  await captureState('model-suggestions', t('bulk:models.hint'));
  await device.press(new RegExp(`${product.model}, `));
  await submitBulkProduct(device);

  await device.press(t('bulk:serials.method.list'));
  await device.fill(t('bulk:serials.pastedText.label'), 'Serial\nK-0099\nK-0100\nK-0230');
  await captureState('list', t('bulk:newCount', { count: 2 }));
  await device.press(t('bulk:serials.method.scan'));
  await device.scanBarcode({ format: 'dataMatrix', text: 'K-0230' });
  await captureState('scan', t('bulk:serials.scan.added', { serial: 'K-0230' }));
  await device.press(t('bulk:serials.method.batch'));
  await device.fill(t('bulk:serials.batchNumber.label'), 'L7');
  await captureState('batch', t('bulk:newCount', { count: 10 }));
  await device.press(t('bulk:serials.method.range'));
  await fillSerialRange(device, 'K-0147', 'K-0098');
  await device.press(t('bulk:serials.review'));
  await captureState('range-reversed', t('bulk:serials.errors.reversedRange'));
  await fillSerialRange(device, 'K-0098', 'K-0102');
  await captureState('range', t('bulk:newCount', { count: 3 }));
  await device.press(t('bulk:serials.review'));
  await captureState('review', t('bulk:review.clash.registered'));

  await device.press(t('bulk:review.save', { count: 3 }));
  await device.tapTag('04000000000098');
  await expect(device.page.getByRole('status')).toBeHidden();
  await captureState('bind-tags', t('bulk:tags.bound', { serial: 'K-0098' }));
  await device.press(t('bulk:tags.skip'));
  await device.tapTag('04000000000102');
  await captureState('bind-tags-result', t('bulk:tags.retry'));
});
