import type { AbsentMemberSnapshot, Inspection } from '@/api/types';
import { getCategoryName } from '@/lib/categories';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getRemarks } from '@/lib/inspection/remarks';
import { html, type Html } from '@/lib/pdf/html';
import { renderTable } from '@/lib/pdf/page';

import { getNextDueOn, type ReportLocale } from './reportFacts';

function isFit({ verdict, void: voiding }: Inspection): boolean {
  return verdict === 'fit' && !voiding;
}

export function renderVerdictWord(
  { t, translateCatalog }: ReportLocale,
  inspection: Inspection,
): Html {
  const text = inspection.void ? t('void') : translateCatalog(`verdict.${inspection.verdict}`);
  return html`<b class="${isFit(inspection) ? 'success' : 'danger'}">${text}</b>`;
}

/** A point's text describes sound equipment, so it is never printed without its outcome. */
function renderFailedPoints(
  { translateCatalog }: ReportLocale,
  { results }: Inspection,
  showsPointNotes: boolean,
): Html[] {
  return results
    .filter(({ outcome }) => outcome === 'fail')
    .map(
      ({ text, note }) =>
        html`<p><b class="danger">${translateCatalog('outcome.fail')}:</b> ${text}</p>
          <p class="note">${showsPointNotes && note}</p>`,
    );
}

function buildRow(locale: ReportLocale, inspection: Inspection, showsPointNotes: boolean) {
  const { t, translateCatalog, formats } = locale;
  const { name, serial, category, holderName, unitName } = inspection.snapshot.target;
  const nextDueOn = getNextDueOn({ inspection, children: [] });
  const details = joinDetails(
    category && getCategoryName(translateCatalog, category),
    holderName ?? unitName,
  );
  return {
    isFailed: !isFit(inspection),
    cells: [
      html`<b>${name}</b>
        <p class="secondary">${details}</p>
        ${renderFailedPoints(locale, inspection, showsPointNotes)}
        <p class="note">${getRemarks(inspection)}</p>`,
      serial,
      formats.formatDate(formats.getInstantDate(inspection.doneOn)),
      renderVerdictWord(locale, inspection),
      nextDueOn ? formats.formatDate(nextDueOn) : !inspection.void && t('doNotUse'),
    ],
  };
}

interface InspectionTableOptions {
  absentMembers?: readonly AbsentMemberSnapshot[];
  /** For a document without the checklists, which otherwise hold the notes of the failed points. */
  showsPointNotes?: boolean;
}

/** One row for each item, with its verdict and due date. Absent members come first. */
export function renderInspectionTable(
  locale: ReportLocale,
  inspections: readonly Inspection[],
  { absentMembers = [], showsPointNotes = false }: InspectionTableOptions,
): Html {
  const { t } = locale;
  const absentRows = absentMembers.map(({ name, serial }) => ({
    isFailed: true,
    cells: [
      html`<b>${name}</b>`,
      serial,
      '',
      html`<b class="danger">${t('absent')}</b>`,
      t('doNotUse'),
    ],
  }));
  return renderTable({
    columns: [
      { label: t('column.item') },
      { label: t('column.serial'), widthPercent: 16 },
      { label: t('column.inspected'), widthPercent: 14 },
      { label: t('column.verdict'), widthPercent: 13 },
      { label: t('column.nextDue'), widthPercent: 14 },
    ],
    rows: [
      ...absentRows,
      ...inspections.map((inspection) => buildRow(locale, inspection, showsPointNotes)),
    ],
  });
}
