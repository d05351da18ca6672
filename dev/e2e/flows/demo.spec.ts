import { createCompanyRecords } from '@/lib/companyRecords';
import { createStatusWindow, summarizeTargetStatus } from '@/lib/status';
import { TARGET_COLLECTIONS } from '@/lib/targets';

import { fillLargeCompany } from '../../demo/largeCompany';
import { expect, PdfDocument, test } from '../harness';

/** Returns a function that gives a record's status label, as the app computes it today. */
async function loadStatusLabels(company) {
  const records = createCompanyRecords({
    items: await company.listRecords('items'),
    kits: await company.listRecords('kits'),
    fallSystems: await company.listRecords('fallSystems'),
  });
  const statusWindow = createStatusWindow(company.getDate(), 30);
  return (targetType, { id }) => {
    const record = records[TARGET_COLLECTIONS[targetType]].get(id);
    return summarizeTargetStatus(records, { targetType, record }, statusWindow).label;
  };
}

const STATUSES = ['inService', 'due', 'overdue', 'outOfService'];

test('the demo has an item in every status', async ({ demo }) => {
  const getLabel = await loadStatusLabels(demo.company);
  const expectedLabels = [...STATUSES, 'expired', 'retired'];

  const labels = expectedLabels.map((name) => getLabel('item', demo.items[name]));

  expect(labels).toEqual(expectedLabels);
});

test('the demo has a fall system in every status', async ({ demo }) => {
  const getLabel = await loadStatusLabels(demo.company);

  const labels = STATUSES.map((name) => getLabel('fallSystem', demo.systems[name]));

  expect(labels).toEqual(STATUSES);
});

test('each demo kit has the status that it is named after', async ({ demo }) => {
  const getLabel = await loadStatusLabels(demo.company);
  const expectedLabels = ['inService', 'due', 'outOfService', 'empty'];

  const labels = expectedLabels.map((name) => getLabel('kit', demo.kits[name]));

  expect(labels).toEqual(expectedLabels);
});

test('the demo inspector works for two companies', async ({ demo }) => {
  const { memberships } = await demo.inspector.getMe();

  const companyNames = memberships.map(({ company }) => company.name).sort();
  expect(companyNames).toEqual(['Altavia Access', 'Harbour Steelworks']);
});

test('the demo manager can read the manual of an item in the branch', async ({ demo }) => {
  const bytes = await demo.manager.downloadFile(demo.items.inService.documents[0].fileRef);

  expect(new PdfDocument(bytes).text).toContain('User manual');
});

test('a generated company has the requested record counts', async ({ company }) => {
  const size = { itemCount: 400, unitCount: 30, workerCount: 40, workwearIssueCount: 50 };

  await fillLargeCompany(company, size);

  expect({
    itemCount: (await company.listRecords('items')).length,
    unitCount: (await company.listRecords('units')).length,
    workerCount: (await company.listRecords('workers')).length,
    workwearIssueCount: (await company.listRecords('workwearIssues')).length,
  }).toEqual(size);
});

test('a generated company has items in every status', async ({ company }) => {
  const { items } = await fillLargeCompany(company, { itemCount: 400 });
  const getLabel = await loadStatusLabels(company);

  const labels = items.map((item) => getLabel('item', item));

  expect(labels).toEqual(expect.arrayContaining([...STATUSES, 'retired']));
});
