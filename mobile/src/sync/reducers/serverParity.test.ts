import fc from 'fast-check';

import { COLLECTION_NAMES, createCompanyRecords } from '@/lib/companyRecords';
import { findTargetById } from '@/lib/targets';
import { compareStrings } from '@/lib/text';

import { ApiSession } from '../../../../dev/demo/apiSession';
import { buildServer } from '../../../../dev/services/apiServer';
import { startBackend } from '../../../../dev/services/backend';
import { buildMutationContext, createTestId, TEST_USER_NAME } from '../../../test/builders';
import { createScenario } from '../../../test/builders/mutationArbitrary';
import { findVersionedRecord } from '../../../test/fakeApi/versionedRecords';
import { applyMutation, checkMutation, getPendingEvents } from '.';

const SEEDS = Array.from(
  { length: Number(process.env.PARITY_SEED_COUNT ?? 6) },
  (_, index) => index + 1,
);
const MUTATION_COUNT = 100;
const BUILD_TIMEOUT_MS = 600_000;

let backend;
let session;

beforeAll(async () => {
  await buildServer();
  backend = await startBackend();
  session = await ApiSession.signIn(backend, { email: 'admin@example.com', name: TEST_USER_NAME });
}, BUILD_TIMEOUT_MS);

afterAll(() => backend?.stop());

const sortById = (values) =>
  [...values].sort((first, second) => compareStrings(first.id, second.id));

/** Removes the differences that carry no meaning: key order, defect order and a zero fraction of a second. */
function toCanonicalJson(root) {
  return JSON.stringify(root, (key, value) => {
    if (key === 'openDefects') return sortById(value);
    if (typeof value === 'string') return value.replace(/\.0+Z$/, 'Z');
    const isPlainObject = typeof value === 'object' && value !== null && !Array.isArray(value);
    return isPlainObject
      ? Object.fromEntries(
          Object.keys(value)
            .sort()
            .map((field) => [field, value[field]]),
        )
      : value;
  });
}

function describeRecords(records) {
  return COLLECTION_NAMES.flatMap((name) => sortById(records[name].toArray())).map(toCanonicalJson);
}

/** Leaves out what the server assigns on arrival, and the order of events and of their changes. */
function describeEvents(events) {
  return events
    .map(({ id, receivedAt, changes, ...event }) =>
      toCanonicalJson({ ...event, changes: changes.map(toCanonicalJson).sort() }),
    )
    .sort();
}

async function pushMutation(companyId, mutation) {
  const response = await fetch(`${backend.apiUrl}/sync/push`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ companyId, mutations: [mutation] }),
  });
  return (await response.json()).error;
}

async function pullRecords(companyId) {
  return createCompanyRecords(
    (await session.fetchJson('GET', `/sync?companyId=${companyId}`)).records,
  );
}

function listReportedIds({ type, recordId, payload }) {
  if (type === 'inspection.create')
    return [payload, ...payload.members]
      .map(({ targetId }) => targetId)
      .concat(payload.absentMemberIds);
  return /^(item|fallSystem)\.quarantine$|^fallSystem\.retire$/.test(type)
    ? [recordId, ...(payload.componentIds ?? [])]
    : [];
}

/** Only the server has deleted records, which take late reports and pass their defects on. */
function needsDeletedRecord(records, mutation) {
  if (mutation.type === 'item.delete')
    return records.items.get(mutation.recordId)?.openDefects.length > 0;
  return listReportedIds(mutation).some((id) => !findTargetById(records, id));
}

describe('the reducers and the real server', () => {
  it.each(SEEDS)('agree on every refusal, record and event for seed %i', async (seed) => {
    const companyId = createTestId();
    await session.createCompany({
      id: companyId,
      name: 'Test Co',
      country: 'IT',
      timeZone: 'Europe/Rome',
    });
    const context = buildMutationContext({
      companyId,
      userId: session.user.id,
      now: new Date().toISOString(),
    });
    const { setupMutations, mutationArbitrary } = createScenario();
    const expectedEvents = [];
    let records = await pullRecords(companyId);

    for (const sample of [
      ...setupMutations,
      ...fc.sample(mutationArbitrary, { seed, numRuns: MUTATION_COUNT, unbiased: true }),
    ]) {
      if (needsDeletedRecord(records, sample)) continue;
      const isVersioned = /\.(update|delete)$/.test(sample.type);
      const mutation = isVersioned
        ? { ...sample, baseVersion: findVersionedRecord(records, sample)?.version ?? 1 }
        : sample;

      const refusal = checkMutation(records, mutation, context);
      const serverRefusal = await pushMutation(companyId, mutation);

      // The phone reports a used id first, and the server last, so it may give another reason.
      const code = refusal?.code === 'duplicateId' ? expect.any(String) : refusal?.code;
      expect({ mutation, code: serverRefusal?.code }).toEqual({ mutation, code });
      if (refusal) continue;
      expectedEvents.push(...getPendingEvents(records, mutation, context));
      records = applyMutation(records, mutation, context);
      expect([mutation, describeRecords(records)]).toEqual([
        mutation,
        describeRecords(await pullRecords(companyId)),
      ]);
    }

    const serverEvents = (await session.listEvents(companyId)).filter(
      ({ mutationId }) => mutationId,
    );
    expect(describeEvents(expectedEvents)).toEqual(describeEvents(serverEvents));
  });
});
