import {
  buildCompany,
  buildCompanyRecords,
  buildDefect,
  buildItem,
  buildKit,
  buildRuleSet,
  buildStricterRuleSet,
  buildWorker,
} from '../../test/builders';
import { buildInspectionSnapshot } from './inspectionSnapshot';

const input = {
  company: buildCompany(),
  inspector: { name: 'Sam Rivera', firm: null, qualification: null, qualificationExpiresOn: null },
  language: 'en',
  doneOn: '2027-01-10T23:30:00Z',
  clearedDefectIds: [],
  absentMemberIds: [],
};

function snapshotItem(item, collections = {}, overrides = {}) {
  const records = buildCompanyRecords({ items: [item], ...collections });
  return buildInspectionSnapshot(records, {
    ...input,
    target: { targetType: 'item', record: item },
    ...overrides,
  });
}

describe('buildInspectionSnapshot', () => {
  it("counts the next due date from the inspection's date in the company's zone", () => {
    expect(snapshotItem(buildItem({ priorInspectedOn: '2026-08-01' }))).toMatchObject({
      previousInspectedOn: '2026-08-01',
      nextDueOn: '2028-01-11',
    });
  });

  it('names the applied rule set, not a newer one that is only offered', () => {
    const company = buildCompany({ ruleSets: [buildRuleSet(), buildStricterRuleSet()] });

    expect(snapshotItem(buildItem(), {}, { company }).ruleSetVersion).toBe('Italy v1');
  });

  it('records the names of the unit and the holder', () => {
    const worker = buildWorker();

    expect(
      snapshotItem(buildItem({ holderWorkerId: worker.id }), { workers: [worker] }).target,
    ).toMatchObject({
      name: 'Altura Summit Pro',
      unitName: 'Harbour site',
      holderName: 'Marta Conti',
    });
  });

  it('records only the defects that the inspection clears', () => {
    const openDefects = [buildDefect(), buildDefect()];

    expect(
      snapshotItem(buildItem({ openDefects }), {}, { clearedDefectIds: [openDefects[1].id] })
        .clearedDefects,
    ).toEqual([openDefects[1]]);
  });

  it('names the absent members of a kit', () => {
    const kit = buildKit();
    const member = buildItem({ kitId: kit.id, serial: 'H-7' });

    const snapshot = buildInspectionSnapshot(
      buildCompanyRecords({ kits: [kit], items: [member] }),
      {
        ...input,
        target: { targetType: 'kit', record: kit },
        absentMemberIds: [member.id],
      },
    );

    expect(snapshot.absentMembers).toEqual([
      { id: member.id, name: 'Altura Summit Pro', serial: 'H-7' },
    ]);
  });
});
