import {
  applyAccepted,
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildInspectionMutation,
  buildInspectionSummary,
  buildItem,
  buildKit,
  buildMemberInspection,
  buildMutation,
  buildMutationContext,
  createTestId,
  getRefusal,
  TEST_NOW,
  TEST_TODAY,
  TEST_UNIT_ID,
  TEST_USER_NAME,
} from '../../../test/builders';
import { getPendingInspections } from '.';

function inspectItem(item, verdict, overrides) {
  return applyAccepted(
    buildCompanyRecords({ items: [item] }),
    buildInspectionMutation(item.id, verdict, overrides),
  ).items.get(item.id);
}

describe('an item inspection', () => {
  it('moves the due date and records the inspector', () => {
    expect(inspectItem(buildItem(), 'fit')).toMatchObject({
      lastInspectedOn: TEST_TODAY,
      nextDueOn: '2028-01-10',
      inspectionCount: 1,
      version: 1,
      lastInspection: { verdict: 'fit', inspectorName: TEST_USER_NAME },
    });
  });

  it('opens a defect when unfit', () => {
    expect(inspectItem(buildItem(), 'unfit', { note: 'Cut' }).openDefects).toMatchObject([
      { kind: 'failedInspection', note: 'Cut' },
    ]);
  });

  it('closes only the defects that it lists', () => {
    const [seen, unseen] = [buildDefect(), buildDefect()];

    expect(
      inspectItem(buildItem({ openDefects: [seen, unseen] }), 'fit', {
        clearedDefectIds: [seen.id],
      }).openDefects,
    ).toEqual([unseen]);
  });

  it('closes no defect when unfit', () => {
    const defect = buildDefect();

    expect(
      inspectItem(buildItem({ openDefects: [defect] }), 'unfit', { clearedDefectIds: [defect.id] })
        .openDefects,
    ).toContainEqual(defect);
  });

  it('keeps the dates of a later inspection when an earlier one arrives', () => {
    const item = inspectItem(buildItem(), 'fit');

    expect(inspectItem(item, 'fit', { doneOn: '2026-12-01T09:00:00Z' })).toEqual({
      ...item,
      inspectionCount: 2,
    });
  });

  it("counts from today when the phone's clock is ahead", () => {
    expect(inspectItem(buildItem(), 'fit', { doneOn: '2030-01-01T09:00:00Z' }).nextDueOn).toBe(
      '2028-01-10',
    );
  });

  it('follows an inspection whose clock was ahead', () => {
    const item = buildItem({
      lastInspectedOn: '2026-07-01',
      lastInspection: buildInspectionSummary({ doneOn: '2030-01-01T09:00:00Z' }),
    });

    expect(inspectItem(item, 'fit').lastInspectedOn).toBe(TEST_TODAY);
  });

  it('does not move the due date past the expiry date', () => {
    expect(inspectItem(buildItem({ expiresOn: '2026-12-31' }), 'fit').nextDueOn).toBe('2026-12-31');
  });

  it('leaves a retired item retired', () => {
    expect(inspectItem(buildItem({ retiredOn: '2027-01-05' }), 'fit').retiredOn).toBe('2027-01-05');
  });

  it('is accepted when the item has been deleted meanwhile', () => {
    expect(
      getRefusal(buildCompanyRecords(), buildInspectionMutation(createTestId(), 'unfit')),
    ).toBeUndefined();
  });

  it.each([[['pass', 'fail']], [['na']], [[]]])(
    'refuses a fit verdict with outcomes %j',
    (outcomes) => {
      const results = outcomes.map((outcome) => ({ key: outcome, text: outcome, outcome }));

      expect(
        getRefusal(
          buildCompanyRecords(),
          buildInspectionMutation(createTestId(), 'fit', { results }),
        ).code,
      ).toBe('verdictMismatch');
    },
  );

  it.each(['fallArrest', 'recall'])('refuses to close a %s defect without a note', (kind) => {
    const defect = buildDefect({ kind });
    const item = buildItem({ openDefects: [defect] });

    expect(
      getRefusal(
        buildCompanyRecords({ items: [item] }),
        buildInspectionMutation(item.id, 'fit', { clearedDefectIds: [defect.id], note: ' ' }),
      ).code,
    ).toBe('clearanceNoteRequired');
  });
});

describe('a kit inspection', () => {
  const kit = buildKit();
  const items = [1, 2, 3].map(() => buildItem({ kitId: kit.id }));
  const records = buildCompanyRecords({ kits: [kit], items });
  const members = [
    buildMemberInspection(items[0].id, 'fit'),
    buildMemberInspection(items[1].id, 'unfit'),
  ];
  const buildKitInspection = (verdict, fields) =>
    buildInspectionMutation(kit.id, verdict, { targetType: 'kit', results: [], ...fields });
  const mutation = buildKitInspection('unfit', { members, absentMemberIds: [items[2].id] });

  it('takes the unfit and the absent member out of service, and not the fit one', () => {
    const inspected = applyAccepted(records, mutation);

    expect(
      items.map(({ id }) => inspected.items.get(id).openDefects.map(({ kind }) => kind)),
    ).toEqual([[], ['failedInspection'], ['missing']]);
  });

  it('does not count an absent member as inspected', () => {
    expect(applyAccepted(records, mutation).items.get(items[2].id).lastInspectedOn).toBeNull();
  });

  it('yields the parent, then one child per presented member with the same report', () => {
    const { reportRef } = mutation.payload;

    expect(getPendingInspections(records, mutation, buildMutationContext())).toMatchObject([
      {
        id: mutation.recordId,
        parentInspectionId: null,
        reportRef,
        absentMemberIds: [items[2].id],
      },
      { id: members[0].id, parentInspectionId: mutation.recordId, reportRef, absentMemberIds: [] },
      { id: members[1].id, snapshot: { target: { serial: items[1].serial } } },
    ]);
  });

  it('accepts a fit verdict without points of its own when every member is fit', () => {
    expect(
      getRefusal(records, buildKitInspection('fit', { members: [members[0]] })),
    ).toBeUndefined();
  });

  it.each([
    ['unfit', { members }],
    ['absent', { members: [members[0]], absentMemberIds: [items[2].id] }],
  ])('refuses a fit verdict when a member is %s', (_, fields) => {
    expect(getRefusal(records, buildKitInspection('fit', fields)).code).toBe('verdictMismatch');
  });

  it('refuses a kit without members', () => {
    expect(getRefusal(records, buildKitInspection('unfit', {})).code).toBe('kitEmpty');
  });
});

describe('an unfit fall system inspection', () => {
  it.each([
    ['fail', 'unfit', 1],
    ['pass', 'fit', 1],
    ['pass', 'unfit', 0],
  ])(
    'with its own outcome %s and a component that is %s opens %i own defects',
    (outcome, componentVerdict, expectedCount) => {
      const system = buildFallSystem();
      const anchor = buildItem({ systemId: system.id });
      const mutation = buildInspectionMutation(system.id, 'unfit', {
        targetType: 'fallSystem',
        results: [{ key: 'tension', text: 'Tension', outcome }],
        members: [buildMemberInspection(anchor.id, componentVerdict)],
      });

      const records = applyAccepted(
        buildCompanyRecords({ fallSystems: [system], items: [anchor] }),
        mutation,
      );

      expect(records.fallSystems.get(system.id).openDefects).toHaveLength(expectedCount);
    },
  );
});

describe('inspectionBatch.create', () => {
  it('counts the verdicts of its inspections', () => {
    const items = [buildItem(), buildItem(), buildItem()];
    const inspections = items.map(({ id }, index) =>
      buildInspectionMutation(id, index === 0 ? 'unfit' : 'fit'),
    );
    const batch = buildMutation('inspectionBatch.create', createTestId(), {
      doneOn: TEST_NOW,
      inspectionIds: inspections.map(({ recordId }) => recordId),
      signatureRef: createTestId(),
      certificateRef: createTestId(),
    });

    const records = applyAccepted(buildCompanyRecords({ items }), ...inspections, batch);

    expect(records.inspectionBatches.get(batch.recordId)).toMatchObject({
      fitCount: 2,
      unfitCount: 1,
      unitId: TEST_UNIT_ID,
    });
  });
});
