import { expect, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { publishStricterRuleSet } from '../steps/compliance';
import { chooseItemAction, matchPart, openItem } from '../steps/items';

test('compliance', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Compliance');
  await device.captureScreen('compliance/overview');
  await device.getButton(matchNameStart(demo.units.ropeAccess.name)).scrollIntoViewIfNeeded();
  await device.captureScreen('compliance/units');
  for (const kind of ['unsafeHeld', 'qualification']) {
    await device.press(matchNameStart(t(`compliance:finding.${kind}.title`)));
    await device.captureScreen(`compliance/finding-${kind}`);
    await device.press(t('common:actions.back'));
  }
  await device.press(matchNameStart(t('compliance:ruleSet.title')));
  await device.captureScreen('compliance/rule-set');
});

test('new rules', async ({ backend, demo, openDevice }) => {
  await publishStricterRuleSet(backend, demo.company);
  const device = await openDevice(demo.company);
  const notice = matchPart(t('compliance:update.notice', { ruleSet: '' }));
  await device.getButton(notice).scrollIntoViewIfNeeded();
  await device.captureScreen('compliance/home-notice');
  await device.press(notice);
  await device.captureScreen('compliance/update');
  await device.page.mouse.move(180, 400);
  await device.page.mouse.wheel(0, 550);
  await device.captureScreen('compliance/update-affected');
  await device.press(t('compliance:update.apply'));
  await expect(device.getText(t('compliance:finding.longInterval.advice'))).toBeVisible();
  await device.captureScreen('compliance/finding-longInterval');
});

test('interval confirmation', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openItem(device, demo.items.inService);
  await chooseItemAction(device, t('common:actions.edit'));
  await device.fill(t('items:form.intervalMonths'), '24');
  await device.press(t('common:actions.save'));
  await expect(device.getButton(t('compliance:interval.confirm.change'))).toBeVisible();
  await device.captureScreen('compliance/interval-confirmation');
});

test('an empty company and its checklists', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Compliance');
  await device.captureScreen('compliance/empty');
  await device.press(t('common:actions.back'));
  await openFromMore(device, 'Checklists');
  await device.captureScreen('checklists/list');
  await device.press(matchNameStart(t('catalog:category.fullBodyHarness')));
  await device.captureScreen('checklists/editor');
  await device.press(matchPart(t('compliance:editor.editPointNumber', { number: 2, text: '' })));
  await device.captureScreen('checklists/point');
  await device.press(t('common:actions.done'));
  await device.press(t('common:actions.save'));
  await device.press(t('compliance:checklists.addCategory'));
  await device.captureScreen('checklists/new-category');
});
