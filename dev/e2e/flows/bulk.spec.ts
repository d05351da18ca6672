import { expect, PRODUCTS, t, test } from '../harness';
import { chooseBulkModel, fillSerialRange, submitBulkProduct } from '../steps/scan';

test('a range registered offline reaches the server with one shared manual and its tags', async ({
  company,
  openDevice,
}) => {
  const documents = [company.addManual()];
  const product = PRODUCTS.connector;
  company.addItem({ unitId: company.addUnit().id, product, serial: 'K-0100', documents });
  const device = await openDevice(company, { isOffline: true });

  await chooseBulkModel(device, product.model);
  await submitBulkProduct(device);
  await fillSerialRange(device, 'K-0098', 'K-0147');
  await device.press(t('bulk:serials.review'));
  await device.press(t('bulk:review.save', { count: 49 }));
  for (const [serial, tagUid] of [
    ['K-0098', '04000000000098'],
    ['K-0099', '04000000000099'],
  ]) {
    await expect(device.getText(t('bulk:tags.prompt', { serial }))).toBeVisible();
    await device.tapTag(tagUid);
    await expect(device.getText(t('bulk:tags.bound', { serial }))).toBeVisible();
  }
  await device.setOffline(false);

  const findItem = async (serial) =>
    (await company.listRecords('items')).find((item) => item.serial === serial);
  await expect.poll(() => findItem('K-0099')).toMatchObject({ tagUid: '04000000000099' });
  const items = await company.listRecords('items');
  expect(items.map((item) => item.documents)).toEqual(Array(50).fill(documents));
});
