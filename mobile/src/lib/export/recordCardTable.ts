import type { Inspection, Item } from '@/api/types';
import { i18n, type Language } from '@/i18n';
import type { Formats } from '@/i18n/formats';
import { describeEvent } from '@/lib/history/eventText';
import { getRemarks } from '@/lib/inspection/remarks';
import { html, type Html, type HtmlValue } from '@/lib/pdf/html';
import { renderTable } from '@/lib/pdf/page';
import { getNextDueOn } from '@/lib/report/reportFacts';
import { compareStrings } from '@/lib/text';

import type { RecordCardEntry } from './recordCardEntries';

export function getCardLocale(language: Language, formats: Formats) {
  return {
    formats,
    t: i18n.getFixedT(language, 'export'),
    translateReport: i18n.getFixedT(language, 'report'),
    translateCatalog: i18n.getFixedT(language, 'catalog'),
    translateHistory: i18n.getFixedT(language, ['history', 'catalog'] as const),
  };
}

export type CardLocale = ReturnType<typeof getCardLocale>;

function renderRemarks(locale: CardLocale, inspection: Inspection): Html {
  const { translateReport, translateCatalog, formats } = locale;
  // A point's text describes sound equipment, so it is never printed without its outcome.
  const points = inspection.results
    .filter(({ outcome, note }) => outcome === 'fail' || note)
    .map(
      ({ text, outcome, note }) =>
        html`<p class="secondary"><b>${translateCatalog(`outcome.${outcome}`)}:</b> ${text}</p>
          <p class="note">${note}</p>`,
    );
  const voidText =
    inspection.void &&
    translateReport('voidedBy', {
      actorName: inspection.void.actorName,
      date: formats.formatDate(formats.getInstantDate(inspection.void.at)),
      reason: inspection.void.reason,
    });
  return html`${points}
    <p class="note">${getRemarks(inspection)}</p>
    <p class="note">${voidText}</p>`;
}

function listInspectionCells(locale: CardLocale, entry: RecordCardEntry): HtmlValue[] {
  const { t, translateReport, formats } = locale;
  const { event, inspection, signatureDataUri } = entry;
  if (!inspection) {
    const name = event.inspection?.inspectorName;
    return [html`<span class="secondary">${t('card.detailsUnavailable')}</span>`, name, ''];
  }
  const nextDueOn = getNextDueOn({ inspection, children: [] });
  const signature = signatureDataUri
    ? html`<img src="${signatureDataUri}" alt="" style="height: 9mm; max-width: 100%" />`
    : html`<p class="secondary">${t('card.signatureUnavailable')}</p>`;
  return [
    renderRemarks(locale, inspection),
    html`<p>${inspection.snapshot.inspector.name}</p>
      ${signature}`,
    nextDueOn ? formats.formatDate(nextDueOn) : !inspection.void && translateReport('doNotUse'),
  ];
}

function buildRow(locale: CardLocale, entry: RecordCardEntry) {
  const { translateHistory, formats } = locale;
  const { event } = entry;
  const syncText = event.syncState !== 'synced' && translateHistory(`syncState.${event.syncState}`);
  return {
    date: formats.getInstantDate(event.at),
    isFailed: event.kind === 'quarantined' || event.inspection?.verdict === 'unfit',
    cells: [
      html`<b>${describeEvent(translateHistory, formats, event).title}</b>
        <p class="secondary">${syncText}</p>`,
      ...(event.kind === 'inspected'
        ? listInspectionCells(locale, entry)
        : [html`<p class="note">${event.detail}</p>`, event.actorName, '']),
    ],
  };
}

/** The entries and the item's last inspection on paper, oldest first. Undefined without either. */
export function renderEntryTable(
  locale: CardLocale,
  { priorInspectedOn }: Item,
  entries: readonly RecordCardEntry[],
): Html | undefined {
  const { t, translateReport, formats } = locale;
  const rows = entries.map((entry) => buildRow(locale, entry));
  if (priorInspectedOn) {
    const cells = [html`<b>${t('card.paperInspection')}</b>`, '', '', ''];
    rows.unshift({ date: priorInspectedOn, isFailed: false, cells });
  }
  if (rows.length === 0) return undefined;
  return renderTable({
    columns: [
      { label: t('card.column.date'), widthPercent: 14 },
      { label: t('card.column.reason'), widthPercent: 21 },
      { label: t('card.column.remarks') },
      { label: t('card.column.person'), widthPercent: 21 },
      { label: translateReport('column.nextDue'), widthPercent: 14 },
    ],
    rows: rows
      .sort((first, second) => compareStrings(first.date, second.date))
      .map(({ date, isFailed, cells }) => ({
        isFailed,
        cells: [formats.formatDate(date), ...cells],
      })),
  });
}
