import { i18n } from '@/i18n';

import { expect, test } from '../harness';
import { listAccessibilityViolations } from '../harness/accessibility';

test.describe('a 360-point phone in Italian with 130% text', () => {
  test.use({ viewport: { width: 360, height: 780 }, locale: 'it-IT' });
  const t = i18n.getFixedT('it');

  test('the tabs have no accessibility violation', async ({ demo, openDevice }) => {
    const device = await openDevice(demo.company, { textScale: 1.3 });

    for (const tab of ['home', 'equipment', 'deadlines', 'more']) {
      await device.page.getByRole('tab', { name: t(`common:tabs.${tab}`), exact: true }).click();
      await expect(device.page.getByRole('progressbar', { name: t('common:loading') })).toHaveCount(
        0,
      );
      await device.checkAccessibility(tab);
    }
  });

  test('the screens from a scan to an unfit verdict have no accessibility violation', async ({
    company,
    openDevice,
  }) => {
    const tagUid = company.bindTag(company.addItem({ unitId: company.addUnit().id }));
    const device = await openDevice(company, { textScale: 1.3 });
    const pointText = t('catalog:point.fullBodyHarness.stitching');

    await device.press(t('common:tabs.scan'));
    await device.waitForScan();
    await device.checkAccessibility('scan');

    await device.tapTag(tagUid);
    await expect(device.getButton(t('items:actions.inspect'))).toBeVisible();
    await device.checkAccessibility('item');

    await device.press(t('items:actions.inspect'));
    await device.press(`${t('inspection:answer.fail')}: ${pointText}`);
    await device.checkAccessibility('checklist');

    await device.fill(t('inspection:point.note', { text: pointText }), 'Cucitura tagliata');
    await device.press(t('inspection:passRemaining', { count: 9 }));
    await device.press(t('inspection:reviewAndSign'));
    await expect(device.getText(t('inspection:signature.label'))).toBeVisible();
    await device.checkAccessibility('review');
  });
});

const BUTTON_STYLE = 'width: 48px; height: 48px';

const FAULTY_MARKUP_BY_RULE = {
  'button-name': `<button style="${BUTTON_STYLE}"></button>`,
  'aria-required-attr': `<div role="checkbox" aria-label="Active" style="${BUTTON_STYLE}"></div>`,
  'color-contrast': '<div dir="auto" style="color: #999">Save</div>',
  'control-role': `<div tabindex="0" style="${BUTTON_STYLE}">Save</div>`,
  'target-size': '<button style="width: 48px; height: 44px">Save</button>',
  'text-truncated': '<div dir="auto" style="width: 20px; overflow: hidden">Save</div>',
  'word-broken': '<div dir="auto" style="width: 20px; overflow-wrap: anywhere">Save</div>',
  'text-overflow': '<div style="height: 8px; background: white"><div dir="auto">Save</div></div>',
  'text-overlap': '<div dir="auto">Save</div><div dir="auto" style="margin-top: -8px">Done</div>',
};

for (const [rule, markup] of Object.entries(FAULTY_MARKUP_BY_RULE)) {
  test(`the check reports a page that breaks the rule ${rule}`, async ({ page }) => {
    await page.setContent(markup);

    expect(await listAccessibilityViolations(page)).toEqual([expect.stringMatching(`^${rule}: `)]);
  });
}

test('a text scale of 1.3 makes a line of text 1.3 times as high', async ({ openDevice }) => {
  async function measureLineHeight(textScale) {
    const device = await openDevice(undefined, { textScale });
    return (await device.getText('In service').boundingBox()).height;
  }

  expect((await measureLineHeight(1.3)) / (await measureLineHeight(1))).toBeCloseTo(1.3, 1);
});
