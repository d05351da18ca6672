import { expect, t, test } from '../harness';

/** More than one page of the Deadlines list. */
const ITEM_COUNT = 110;

for (const tab of ['equipment', 'deadlines']) {
  test(`the ${tab} list scrolls to the last of ${ITEM_COUNT} items`, async ({
    company,
    openDevice,
  }) => {
    const unitId = company.addUnit().id;
    const items = Array.from({ length: ITEM_COUNT }, (_, index) =>
      company.addItem({ unitId, firstUseOn: company.getDate(index - ITEM_COUNT) }),
    );
    const device = await openDevice(company);
    await device.page.getByRole('tab', { name: t(`common:tabs.${tab}`), exact: true }).click();
    await device.getButton(new RegExp(items[0].serial)).hover();

    await expect(async () => {
      await device.page.mouse.wheel(0, 2000);
      await expect(device.getText(new RegExp(items.at(-1).serial))).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 90_000 });
  });
}
