import type { SyncRecords } from '@/api/types';
import { i18n } from '@/i18n';
import { findTargetById } from '@/lib/targets';

import {
  buildChecklist,
  buildCompany,
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildInspectionSummary,
  buildItem,
  buildKit,
  createTestId,
  TEST_NOW,
  TEST_TODAY,
} from '../../../test/builders';
import { passRemainingPoints, updatePoint, type Findings } from './findings';
import { assessInspection, rebaseDraftFindings, type InspectionDraft } from './inspectionDraft';
import { buildInspectionPayload } from './payload';

/** The inspection of `targetId` in a company that holds `seed`. */
function inspect(targetId: string, seed: Partial<SyncRecords>) {
  const records = buildCompanyRecords(seed);
  const context = { records, today: TEST_TODAY, translateCatalog: i18n.getFixedT('en', 'catalog') };
  const target = findTargetById(records, targetId)!;
  const rebase = (draft?: InspectionDraft): InspectionDraft => ({
    targetType: target.targetType,
    startedAt: TEST_NOW,
    findingsById: rebaseDraftFindings(context, target, draft),
  });
  const assess = (draft: InspectionDraft) => assessInspection(context, target, draft);
  return {
    rebase,
    assess,
    /** A draft in which every point passes, after `update` is applied to each record's findings. */
    createDraft(update = (findings: Findings, _id: string) => findings): InspectionDraft {
      const draft = rebase();
      for (const [id, findings] of Object.entries(draft.findingsById))
        draft.findingsById[id] = passRemainingPoints(update(findings, id), false);
      return draft;
    },
    sign: (draft: InspectionDraft) =>
      buildInspectionPayload(
        {
          records,
          t: i18n.getFixedT('en', 'inspection'),
          company: buildCompany(),
          inspector: {
            name: 'Sam Rivera',
            firm: null,
            qualification: null,
            qualificationExpiresOn: null,
          },
          language: 'en',
          signatureRef: createTestId(),
          signedAt: TEST_NOW,
          createUuid: createTestId,
        },
        assess(draft),
      ),
  };
}

function inspectItem(overrides = {}) {
  const item = buildItem(overrides);
  return { item, ...inspect(item.id, { items: [item] }) };
}

const failStitching = (findings: Findings) =>
  updatePoint(findings, 'stitching', () => ({ outcome: 'fail' }));

function decideDefect(id: string, decision: 'resolved' | 'present') {
  return (findings: Findings) => ({ ...findings, defectDecisions: { [id]: decision } });
}

describe('verdict', () => {
  it('is unfit when one point fails', () => {
    const { assess, createDraft } = inspectItem();

    expect(assess(createDraft(failStitching)).verdict).toBe('unfit');
  });

  it('is unfit for an expired item whose points all pass', () => {
    const { assess, createDraft } = inspectItem({ expiresOn: '2027-01-09' });

    expect(assess(createDraft()).verdict).toBe('unfit');
  });

  it('is unfit for a garment past its wash limit whose points all pass', () => {
    const { assess, createDraft } = inspectItem({ washCount: 26, washLimit: 25 });

    expect(assess(createDraft()).own.unfitReason).toBe('washLimitExceeded');
  });

  it('is blocked when every point is N/A', () => {
    const { assess, createDraft } = inspectItem();
    const draft = createDraft((findings) => ({
      ...findings,
      points: findings.points.map((point) => ({ ...point, outcome: 'na' })),
    }));

    expect(assess(draft).own.blocker).toBe('noPassedPoint');
  });

  it('fails the service life point when the remaining points of an expired item are passed', () => {
    const { assess, rebase } = inspectItem();

    const { points } = passRemainingPoints(assess(rebase()).own.findings, true);

    expect(points.filter(({ outcome }) => outcome === 'fail')).toMatchObject([
      { key: 'withinServiceLife' },
    ]);
  });
});

describe('open defects', () => {
  it('block a fit verdict after the remaining points are passed', () => {
    const { assess, createDraft } = inspectItem({ openDefects: [buildDefect()] });

    expect(assess(createDraft()).own.blocker).toBe('undecidedDefect');
  });

  it('make the verdict unfit when one is still there', () => {
    const defect = buildDefect();
    const { assess, createDraft } = inspectItem({ openDefects: [defect] });

    expect(assess(createDraft(decideDefect(defect.id, 'present'))).verdict).toBe('unfit');
  });

  it.each(['fallArrest', 'recall'] as const)('need a note to close the kind %s', (kind) => {
    const defect = buildDefect({ kind });
    const { assess, createDraft } = inspectItem({ openDefects: [defect] });

    expect(assess(createDraft(decideDefect(defect.id, 'resolved'))).own.blocker).toBe(
      'clearanceNoteMissing',
    );
  });

  it('block a draft that resolved only an earlier defect', () => {
    const defect = buildDefect();
    const { item, createDraft } = inspectItem({ openDefects: [defect] });
    const draft = createDraft(decideDefect(defect.id, 'resolved'));

    const later = inspect(item.id, { items: [{ ...item, openDefects: [defect, buildDefect()] }] });

    expect(later.assess(draft).own.blocker).toBe('undecidedDefect');
  });

  it('stay open under an unfit verdict, although marked as resolved', () => {
    const defect = buildDefect();
    const { sign, createDraft } = inspectItem({ openDefects: [defect] });

    const draft = createDraft((findings) =>
      failStitching(decideDefect(defect.id, 'resolved')(findings)),
    );

    expect(sign(draft).clearedDefectIds).toEqual([]);
  });
});

describe('changes under a draft', () => {
  it.each([
    ['identity', { serial: 'OTHER-1' }],
    ['checklist', { category: 'connector' }],
    ['inspected', { lastInspection: buildInspectionSummary() }],
  ])('reports the kind %s and blocks signing', (kind, changes) => {
    const { item, createDraft } = inspectItem();

    const assessment = inspect(item.id, { items: [{ ...item, ...changes }] }).assess(createDraft());

    expect(assessment).toMatchObject({ changes: [{ kind }], own: { blocker: 'changed' } });
  });

  it('reports a member that was added to the kit', () => {
    const kit = buildKit();
    const member = buildItem({ kitId: kit.id });
    const draft = inspect(kit.id, { kits: [kit], items: [member] }).createDraft();

    const later = inspect(kit.id, { kits: [kit], items: [member, buildItem({ kitId: kit.id })] });

    expect(later.assess(draft).changes).toMatchObject([{ kind: 'memberAdded' }]);
  });

  it('asks a reworded point again and keeps its failed answer', () => {
    const { item, createDraft } = inspectItem();
    const checklist = buildChecklist({
      category: item.category,
      points: [{ key: 'stitching', text: 'Bar tacks are whole' }],
    });
    const later = inspect(item.id, { items: [item], checklists: [checklist] });

    const { findings } = later.assess(later.rebase(createDraft(failStitching))).own;

    expect(findings.points).toMatchObject([
      { text: 'Bar tacks are whole', outcome: null },
      { text: 'Safety stitching is intact on both sides', outcome: 'fail' },
    ]);
  });
});

describe('fall system payload', () => {
  it('has a failed point when the system itself is marked unfit', () => {
    const system = buildFallSystem();
    const { sign, createDraft } = inspect(system.id, {
      fallSystems: [system],
      items: [buildItem({ systemId: system.id })],
    });

    const draft = createDraft((findings) => ({
      ...findings,
      isMarkedUnfit: true,
      note: 'Roof is rotten',
    }));

    expect(sign(draft).results.at(-1)).toMatchObject({ key: 'overallCondition', outcome: 'fail' });
  });
});
