import { screen, waitFor } from '@testing-library/react-native';

import { getDefaultChecklistPoints } from '@/lib/checklists';

import { buildChecklist, buildItem } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

async function openEditor(category, records = {}) {
  const { server } = await renderApp({ records });
  await navigateTo('ChecklistEditor', category && { category });
  return server;
}

async function saveChecklist(server) {
  await pressButton('Save');
  await waitFor(() => expect(server.getRecords().checklists.size).toBe(1));
  return server.getRecords().checklists.toArray()[0];
}

async function typePoint(buttonName, text) {
  await pressButton(buttonName);
  await fillField('Passes when', text);
  await pressButton('Done');
}

test('rewording, moving, removing and adding are saved, and other points stay translatable', async () => {
  const [first, second, , ...others] = getDefaultChecklistPoints('rope');
  const server = await openEditor('rope');

  await typePoint(/^Edit point 1:/, 'Logbook is complete');
  await pressButton('Move point 2 up');
  await pressButton(/^Edit point 3:/);
  await pressButton('Remove');
  await typePoint('Add a point', ' Rope is dry ');

  expect((await saveChecklist(server)).points).toEqual([
    second,
    { key: first.key, text: 'Logbook is complete' },
    ...others,
    { key: expect.any(String), text: 'Rope is dry' },
  ]);
});

test('a new category is saved under its name', async () => {
  const server = await openEditor(undefined);

  await fillField('Category name', 'Rescue stretcher ');

  expect((await saveChecklist(server)).category).toBe('Rescue stretcher');
});

test('a new category is refused when its name is taken', async () => {
  await openEditor(undefined);

  await fillField('Category name', 'full-body HARNESS');
  await pressButton('Save');

  expect(await screen.findByText('A category with this name already exists')).toBeTruthy();
});

test('a checklist without points is refused', async () => {
  const checklist = buildChecklist({ category: 'rope', points: [{ key: 'own', text: 'Dry' }] });
  await openEditor('rope', { checklists: [checklist] });

  await pressButton(/^Edit point 1:/);
  await pressButton('Remove');
  await pressButton('Save');

  expect(await screen.findByText('Add at least one point')).toBeTruthy();
});

test("restoring the default deletes the company's checklist", async () => {
  const server = await openEditor('rope', { checklists: [buildChecklist({ category: 'rope' })] });

  await pressButton('Restore the default');
  await pressButton('Restore');

  await waitFor(() => expect(server.getRecords().checklists.size).toBe(0));
});

test('a category that has items cannot be deleted', async () => {
  const category = 'Stretcher';
  await openEditor(category, {
    checklists: [buildChecklist({ category })],
    items: [buildItem({ category })],
  });

  await pressButton('Delete the category');

  expect(await screen.findByText('This category is in use')).toBeTruthy();
});
