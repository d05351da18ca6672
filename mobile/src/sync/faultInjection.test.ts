import fc from 'fast-check';

import { ApiError } from '@/api/ApiError';

import { buildItem, buildWorkwearStock } from '../../test/builders';
import { createApiError } from '../../test/fakeApi';
import { buildInspectionCreate, setUpSyncedPhone } from '../../test/fakeApi/testPhone';

const item = buildItem();
const stock = buildWorkwearStock({ quantity: 0 });
const receiveOne = {
  type: 'workwearStock.adjust',
  recordId: stock.id,
  payload: { quantityDelta: 1, reason: 'receive' },
};

const INTERCEPTORS = {
  none: undefined,
  lostRequest: () => Promise.reject(ApiError.fromNetworkFailure()),
  lostResponse: (respond) => respond().then(() => Promise.reject(ApiError.fromNetworkFailure())),
  serverError: () => Promise.reject(createApiError(503, 'internal')),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom('save', 'sync', 'saveDuringSync', 'colleagueSave', 'replaceMembership'),
  pushFault: fc.constantFrom(...Object.keys(INTERCEPTORS)),
  pullFault: fc.constantFrom(...Object.keys(INTERCEPTORS)),
  killAfterWriteCount: fc.option(fc.nat(12), { freq: 2 }),
});

const getQuantity = (records) => records.workwearStocks.get(stock.id).quantity;

/** Each save adds one garment and one defect, so a lost or doubled mutation shows in a count. */
async function runSteps(steps) {
  const { phone, server, keyValueStore } = await setUpSyncedPhone({
    records: { items: [item], workwearStocks: [stock] },
    pageSize: 1,
  });
  const colleague = server.seedMember({ role: 'admin' });
  let savedCount = 0;
  let colleagueCount = 0;
  const save = () =>
    phone.enqueue(receiveOne, buildInspectionCreate(item.id, { verdict: 'unfit' })).then(
      () => (savedCount += 1),
      () => undefined,
    );
  const actions = {
    save,
    sync: phone.sync,
    saveDuringSync: () =>
      Promise.all([
        phone.sync(),
        save(),
        phone
          .getEngine()
          .cleanUp()
          .catch(() => undefined),
      ]),
    colleagueSave() {
      server.applyMutations([receiveOne], colleague);
      colleagueCount += 1;
    },
    // A new membership makes the next pull a full resync.
    replaceMembership() {
      server.changeMembership({ status: 'removed' });
      server.seedMember({ id: phone.getSession().user.id, role: 'admin' });
    },
  };

  for (const { action, pushFault, pullFault, killAfterWriteCount } of steps) {
    server.intercept('pushMutations', INTERCEPTORS[pushFault]);
    server.intercept('pullChanges', INTERCEPTORS[pullFault]);
    if (killAfterWriteCount !== null) keyValueStore.killAfterWrites(killAfterWriteCount);
    await actions[action]();
    if (killAfterWriteCount !== null) await phone.restart();

    expect(phone.getItem(item.id).openDefects).toHaveLength(savedCount);
    expect(getQuantity(phone.getView().records)).toBeGreaterThanOrEqual(savedCount);
    expect(getQuantity(phone.getView().records)).toBeLessThanOrEqual(savedCount + colleagueCount);
  }

  server.intercept('pushMutations');
  server.intercept('pullChanges');
  await phone.sync();
  await phone.sync();
  expect(phone.getEntries()).toEqual([]);
  expect(server.listInspections()).toHaveLength(savedCount);
  expect(getQuantity(server.getRecords())).toBe(savedCount + colleagueCount);
  expect(getQuantity(phone.getView().records)).toBe(savedCount + colleagueCount);
  await phone.close();
}

it('shows and applies each saved mutation exactly once under random faults and kills', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), runSteps),
    { seed: 1, numRuns: 100 },
  );
});
