import { ApiError } from '@/api/ApiError';

import {
  buildItem,
  buildKit,
  buildWorker,
  buildWorkwearStock,
  createTestId,
  TEST_COMPANY_ID,
  TEST_USER_ID,
} from '../../test/builders';
import { createApiError } from '../../test/fakeApi';
import {
  buildInspectionCreate,
  buildItemCreate,
  buildItemUpdate,
  setUpSyncedPhone,
} from '../../test/fakeApi/testPhone';

const item = buildItem();
const otherItem = buildItem();
const worker = buildWorker();
const stock = buildWorkwearStock({ quantity: 5 });
const records = { items: [item, otherItem], workers: [worker], workwearStocks: [stock] };
const receiveTwo = {
  type: 'workwearStock.adjust',
  recordId: stock.id,
  payload: { quantityDelta: 2, reason: 'receive' },
};

const setUp = () => setUpSyncedPhone({ records });
const getStates = (phone) => phone.getEntries().map((entry) => entry.state);
const getQuantity = (companyRecords) => companyRecords.workwearStocks.get(stock.id).quantity;
const buildCreates = (count) => Array.from({ length: count }, () => buildItemCreate());
const listBatchSizes = (server) =>
  server.requests
    .filter(({ operation }) => operation === 'pushMutations')
    .map(({ parameters }) => parameters[0].mutations.length);

async function loseResponse(respond) {
  await respond();
  throw ApiError.fromNetworkFailure();
}

describe('exactly once', () => {
  it('applies a mutation once when its response is lost and it is sent again', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(receiveTwo);
    server.intercept('pushMutations', loseResponse);
    server.intercept('pullChanges', loseResponse);
    await phone.sync();

    server.intercept('pushMutations');
    server.intercept('pullChanges');
    await phone.sync();

    expect(listBatchSizes(server)).toEqual([1, 1]);
    expect(getQuantity(server.getRecords())).toBe(7);
    expect(getQuantity(phone.getView().records)).toBe(7);
  });

  it('settles a mutation through the pull when its response is lost', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(receiveTwo);
    server.intercept('pushMutations', loseResponse);

    await phone.sync();

    expect(phone.getEntries()).toEqual([]);
    expect(getQuantity(phone.getView().records)).toBe(7);
  });

  it('shows no other quantity at any moment between the save and the end of the sync', async () => {
    const { phone } = await setUp();
    const quantities = new Set();
    phone
      .getEngine()
      .views.store.subscribe(() => quantities.add(getQuantity(phone.getView().records)));

    await phone.enqueue(receiveTwo);
    await phone.sync();

    expect([...quantities]).toEqual([7]);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
    'counts a mutation once when killed after %i writes of a sync',
    async (writeCount) => {
      const { phone, server, keyValueStore } = await setUp();
      await phone.enqueue(receiveTwo, buildInspectionCreate(item.id));
      keyValueStore.killAfterWrites(writeCount);
      await phone.sync();

      await phone.restart();
      expect(getQuantity(phone.getView().records)).toBe(7);
      await phone.sync();

      expect(getQuantity(phone.getView().records)).toBe(7);
      expect(server.listInspections()).toHaveLength(1);
      expect(phone.getEntries()).toEqual([]);
    },
  );
});

describe('retryable failures', () => {
  it.each([
    ['no answer', ApiError.fromNetworkFailure()],
    ['408', createApiError(408, 'requestTimeout')],
    ['429', createApiError(429, 'rateLimited')],
    ['500 that names no mutation', createApiError(500, 'internal')],
    ['507', createApiError(507, 'storageFull')],
    ["a proxy's 403", ApiError.fromResponse(403, '<html>')],
    ["a proxy's 401", ApiError.fromResponse(401, '<html>')],
  ])('keeps the entry pending after %s, however often', async (_, error) => {
    const { phone, server } = await setUp();
    await phone.enqueue(receiveTwo);
    server.intercept('pushMutations', () => Promise.reject(error));

    for (let attempt = 0; attempt < 6; attempt += 1) await phone.sync();

    expect(getStates(phone)).toEqual(['pending']);
    expect(phone.getStatus().errorCodes.push).toBe(error.code);
  });

  it("pulls a colleague's change while the push fails", async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(receiveTwo);
    server.intercept('pushMutations', () => Promise.reject(createApiError(500, 'internal')));
    server.applyMutations([buildInspectionCreate(item.id, { verdict: 'unfit' })]);

    await phone.sync();

    expect(phone.getItem(item.id).openDefects).toHaveLength(1);
  });

  it('rejects a mutation at the fifth 500 that names it, and sends the rest', async () => {
    const { phone, server } = await setUp();
    const [poison] = await phone.enqueue(receiveTwo, buildInspectionCreate(item.id));
    server.intercept('pushMutations', (respond, { mutations }) =>
      mutations[0].id === poison.id
        ? Promise.reject(createApiError(500, 'internal', { mutationId: poison.id }))
        : respond(),
    );
    for (let attempt = 0; attempt < 4; attempt += 1) await phone.sync();
    expect(getStates(phone)).toEqual(['pending', 'pending']);

    await phone.sync();

    expect(getStates(phone)).toEqual(['rejected']);
    expect(server.listInspections()).toHaveLength(1);
  });

  it('stops when a success acknowledges nothing', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(receiveTwo);
    server.intercept('pushMutations', async () => ({ appliedMutationIds: [] }));

    await phone.sync();

    expect(listBatchSizes(server)).toEqual([1]);
  });
});

describe('batches', () => {
  it('sends 1,000 mutations in five requests', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(...buildCreates(1000));

    await phone.sync();

    expect(listBatchSizes(server)).toEqual([200, 200, 200, 200, 200]);
    expect(phone.getView().records.items.size).toBe(1002);
  });

  it('halves the batch on 413', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(...buildCreates(8));
    server.intercept('pushMutations', (respond, { mutations }) =>
      mutations.length > 2 ? Promise.reject(ApiError.fromResponse(413, '<html>')) : respond(),
    );

    await phone.sync();

    expect(listBatchSizes(server)).toEqual([8, 4, 2, 2, 2, 2]);
  });

  it('sends smaller batches after a request got no answer', async () => {
    const { phone, server } = await setUp();
    await phone.enqueue(...buildCreates(50));
    server.setOffline(true);
    await phone.sync();

    server.setOffline(false);
    await phone.sync();

    expect(listBatchSizes(server)).toEqual([50, 20, 20, 10]);
  });

  it('isolates the mutation at fault when the whole request is refused', async () => {
    const { phone, server } = await setUp();
    const [, , malformed] = await phone.enqueue(...buildCreates(5));
    server.intercept('pushMutations', (respond, { mutations }) =>
      mutations.some(({ id }) => id === malformed.id)
        ? Promise.reject(createApiError(400, 'malformedRequest'))
        : respond(),
    );

    await phone.sync();

    expect(phone.getEntries()).toMatchObject([
      { state: 'rejected', mutation: { id: malformed.id } },
    ]);
  });

  it('pushes the work of a company that is not the open one', async () => {
    const { phone, server } = await setUp();
    const company = server.seedCompany({}, { id: createTestId() });
    server.seedMember({ id: TEST_USER_ID, companyId: company.id, role: 'inspector' });
    await phone.getActions().refreshAccount();
    await phone.enqueue(buildInspectionCreate(item.id));
    await phone.getActions().switchCompany(company.id);

    await phone.sync();

    expect(server.listInspections()).toMatchObject([{ companyId: TEST_COMPANY_ID }]);
  });
});

describe('after a conflict on an item', () => {
  async function setUpConflict() {
    const context = await setUp();
    context.server.applyMutations([buildItemUpdate(item, { notes: 'Theirs' })]);
    await context.phone.enqueue(buildItemUpdate(item, { notes: 'Mine' }));
    return context;
  }

  it('holds back a later change of that item', async () => {
    const { phone } = await setUpConflict();
    await phone.enqueue({
      type: 'item.assign',
      recordId: item.id,
      payload: { workerId: worker.id },
    });

    await phone.sync();

    expect(getStates(phone)).toEqual(['conflict', 'pending']);
  });

  it('sends a change of another item', async () => {
    const { phone, server } = await setUpConflict();
    await phone.enqueue(buildItemUpdate(otherItem, { notes: 'Other' }));

    await phone.sync();

    expect(server.getRecords().items.get(otherItem.id).notes).toBe('Other');
  });

  it.each([
    ['an inspection', buildInspectionCreate(item.id, { verdict: 'unfit' })],
    ['a quarantine', { type: 'item.quarantine', recordId: item.id, payload: { reason: 'damage' } }],
    ['a retirement', { type: 'item.retire', recordId: item.id, payload: { reason: 'damage' } }],
  ])('sends %s of that item', async (_, input) => {
    const { phone } = await setUpConflict();
    await phone.enqueue(input);

    await phone.sync();

    expect(getStates(phone)).toEqual(['conflict']);
  });
});

it('holds back an inspection whose item was not created, and sends another create in the same unit', async () => {
  const { phone, server } = await setUp();
  server.applyMutations([buildItemCreate({ serial: 'K-1' })]);
  const duplicate = buildItemCreate({ serial: 'K-1' });
  await phone.enqueue(duplicate, buildInspectionCreate(duplicate.recordId), buildItemCreate());

  await phone.sync();

  expect(phone.getEntries()).toMatchObject([
    { state: 'rejected', failure: { code: 'duplicateSerial' } },
    { state: 'pending', mutation: { type: 'inspection.create' } },
  ]);
});

it('does not reject a mutation that the refusal of a former member acknowledges', async () => {
  const { phone, server } = await setUp();
  const [applied] = await phone.enqueue(buildInspectionCreate(item.id));
  await phone.enqueue(buildInspectionCreate(otherItem.id));
  server.intercept('pushMutations', async () => {
    throw ApiError.fromResponse(403, {
      appliedMutationIds: [applied.id],
      error: { code: 'membershipInactive' },
    });
  });
  server.intercept('pullChanges', () => Promise.reject(createApiError(403, 'membershipInactive')));

  await phone.sync();

  expect(phone.getEntries().map(({ state }) => state)).toEqual(['acknowledged', 'rejected']);
});

it('holds a kit quarantine back while the create of one of its members is rejected', async () => {
  const kit = buildKit();
  const { phone, server } = await setUpSyncedPhone({ records: { kits: [kit] } });
  const create = buildItemCreate({ serial: 'H-1' });
  await phone.enqueue(create, {
    type: 'kit.quarantine',
    recordId: kit.id,
    payload: { reason: 'damage', memberIds: [create.recordId] },
  });
  server.applyMutations([buildItemCreate({ serial: 'H-1' })]);

  await phone.sync();

  expect(phone.getEntries().map(({ state }) => state)).toEqual(['rejected', 'pending']);
});

it('shows the defect of the existing item on a refused second registration of it', async () => {
  const { phone, server } = await setUp();
  const create = buildItemCreate({ serial: 'H-1' });
  await phone.enqueue(create);
  const otherCreate = buildItemCreate({ serial: 'H-1' });
  server.applyMutations([
    otherCreate,
    { type: 'item.quarantine', recordId: otherCreate.recordId, payload: { reason: 'fallArrest' } },
  ]);

  await phone.sync();

  expect(phone.getItem(create.recordId).openDefects).toMatchObject([{ kind: 'fallArrest' }]);
});
