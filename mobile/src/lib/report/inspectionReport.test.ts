import type { Inspection, InspectionSnapshot, Verdict } from '@/api/types';
import { getPendingInspections } from '@/sync/reducers';

import {
  buildCompanyRecords,
  buildInspectionMutation,
  buildItem,
  buildMutationContext,
  createTestId,
  TEST_COMPANY_ID,
  TEST_NOW,
  TEST_USER_ID,
} from '../../../test/builders';
import { renderBatchCertificate } from './batchCertificate';
import { renderInspectionReport } from './inspectionReport';

function buildInspection(
  verdict: Verdict,
  serial = 'H-1',
  snapshot: Partial<InspectionSnapshot> = {},
): Inspection {
  const item = buildItem({ serial });
  const records = buildCompanyRecords({ items: [item] });
  const [inspection] = getPendingInspections(
    records,
    buildInspectionMutation(item.id, verdict),
    buildMutationContext(),
  );
  return { ...inspection!, snapshot: { ...inspection!.snapshot, ...snapshot } };
}

function buildFailedInspection(): Inspection {
  const point = { key: 'webbing', text: 'Webbing is intact', outcome: 'fail' as const };
  return {
    ...buildInspection('unfit'),
    results: [{ ...point, note: 'Cut strap' }],
    note: 'Cut strap',
  };
}

const VOIDING = {
  reason: 'Wrong harness',
  at: TEST_NOW,
  userId: TEST_USER_ID,
  actorName: 'Sam Rivera',
};

function renderReport(inspection: Inspection): string {
  return renderInspectionReport({ inspection, children: [] }, new Map());
}

describe('renderInspectionReport', () => {
  it('prints the next due date of a fit item', () => {
    expect(renderReport(buildInspection('fit'))).toContain('10 Jan 2028');
  });

  it('prints the rule set and version that were applied', () => {
    expect(renderReport(buildInspection('fit'))).toContain('Italy v1');
  });

  it('prints no due date for an unfit item', () => {
    expect(renderReport(buildInspection('unfit'))).not.toContain('10 Jan 2028');
  });

  it('prints markup in user text as text', () => {
    const inspection = { ...buildInspection('fit', '<script>1'), note: '<script>2' };

    expect(renderReport(inspection)).not.toContain('<script>');
  });

  it('uses the language of the signing', () => {
    expect(renderReport(buildInspection('fit', 'H-1', { language: 'it' }))).toContain(
      'Rapporto di ispezione',
    );
  });

  it('does not call a void inspection fit', () => {
    expect(renderReport({ ...buildInspection('fit'), void: VOIDING })).not.toContain('fit for use');
  });

  it('does not call the members of a void inspection fit', () => {
    const inspection = { ...buildInspection('fit'), void: VOIDING };

    const markup = renderInspectionReport({ inspection, children: [inspection] }, new Map());

    expect(markup).not.toMatch(/>Fit</);
  });

  it('names the equipment in the head that each page repeats', () => {
    const [head] = renderReport(buildInspection('fit', 'H-77')).split('</thead>');

    expect(head).toContain('H-77');
  });

  it('prints the note of a failed point once', () => {
    expect(renderReport(buildFailedInspection()).match(/Cut strap/g)).toHaveLength(1);
  });

  it("prints the note of a member's failed point once", () => {
    const detail = { inspection: buildInspection('unfit'), children: [buildFailedInspection()] };

    expect(renderInspectionReport(detail, new Map()).match(/Cut strap/g)).toHaveLength(1);
  });

  it('names the failed points of a member in the summary before the signature', () => {
    const results = [{ key: 'stitching', text: 'Stitching is intact', outcome: 'fail' as const }];
    const children = [{ ...buildInspection('unfit'), results }];

    const markup = renderInspectionReport(
      { inspection: buildInspection('unfit'), children },
      new Map(),
    );

    expect(markup.split('class="signature"')[0]).toContain('Fail:</b> Stitching is intact');
  });
});

describe('renderBatchCertificate', () => {
  const batch = {
    id: createTestId(),
    companyId: TEST_COMPANY_ID,
    unitId: null,
    inspectorUserId: TEST_USER_ID,
    inspectorName: 'Sam Rivera',
    doneOn: TEST_NOW,
    signatureRef: createTestId(),
    certificateRef: createTestId(),
    fitCount: 1,
    unfitCount: 1,
  };

  it('prints the note of a failed point once', () => {
    const markup = renderBatchCertificate({ batch, inspections: [buildFailedInspection()] }, '');

    expect(markup.match(/Cut strap/g)).toHaveLength(1);
  });

  it('lists failures before passes', () => {
    const inspections = [buildInspection('fit', 'SERIAL-A'), buildInspection('unfit', 'SERIAL-B')];

    const markup = renderBatchCertificate({ batch, inspections }, '');

    expect(markup.match(/SERIAL-\w/g)).toEqual(['SERIAL-B', 'SERIAL-A']);
  });
});
