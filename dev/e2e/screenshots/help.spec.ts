import { HELP_TOPICS } from '@/help/topics';

import { expect, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { openRoute } from './support/routes';

test('help index, search and manual', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Help');
  await expect(device.getText(t('help:intro.title'))).toBeVisible();
  await device.captureScreen('help/index');

  await device.fill(t('help:search'), 'zzzz');
  await expect(device.getText(t('common:noMatch.title'))).toBeVisible();
  await device.captureScreen('help/search-no-match');

  await device.fill(t('help:search'), 'tag');
  await expect(device.getText(t('common:noMatch.title'))).toBeHidden();
  await device.captureScreen('help/search');

  await device.fill(t('help:search'), 'mifare');
  await device.press(new RegExp(t('help:topics.tags.title')));
  await expect(device.getText('MIFARE Classic')).toBeInViewport();
  await device.captureScreen('help/manual-section');
  await device.captureScreen('help/manual-page', { fullHeight: true });
});

test('tutorials', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Help');
  for (const topic of HELP_TOPICS) {
    await device.press(`${t(`help:topics.${topic}.title`)}, ${t(`help:topics.${topic}.summary`)}`);
    const steps = t(`help:topics.${topic}.steps`, { returnObjects: true });
    for (const [index, step] of steps.entries()) {
      await expect(device.getText(step.text)).toBeVisible();
      await device.captureScreen(`help/tutorial-${topic}-${index + 1}`);
      await device.press(t(index < steps.length - 1 ? 'help:next' : 'common:actions.done'));
    }
  }
});

test('manual pages', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  for (const topic of HELP_TOPICS) {
    await openRoute(device, ['ManualPage', { topic }]);
    await device.captureScreen(`help/manual-${topic}`, { fullHeight: true });
  }
});
