import type { Inspection, InspectionDetail, Outcome } from '@/api/types';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getRemarks } from '@/lib/inspection/remarks';
import { html, type Html, type HtmlValue } from '@/lib/pdf/html';
import {
  renderBanner,
  renderFacts,
  renderPdfPage,
  renderSignature,
  renderTable,
} from '@/lib/pdf/page';

import { renderInspectionTable, renderVerdictWord } from './inspectionTable';
import {
  getInspectedLabel,
  getNextDueOn,
  getSnapshotLocale,
  listInspectorDetails,
  listTargetFacts,
  sortFailuresFirst,
  type ReportLocale,
} from './reportFacts';

/** `data:` URIs by fileRef. */
type ReportImages = ReadonlyMap<string, string>;

const OUTCOME_CLASS_NAMES: Record<Outcome, string> = {
  pass: 'success',
  fail: 'danger',
  na: 'secondary',
};

export function listPhotoRefs({ inspection, children }: InspectionDetail): string[] {
  return [inspection, ...children].flatMap(({ results, photos }) => [
    ...results.flatMap((result) => result.photos ?? []),
    ...photos,
  ]);
}

function renderVerdict({ t, translateCatalog, formats }: ReportLocale, detail: InspectionDetail) {
  const { verdict, doneOn, void: voiding } = detail.inspection;
  const nextDueOn = getNextDueOn(detail);
  const figures = [
    { label: t('inspectedOn'), value: formats.formatDate(formats.getInstantDate(doneOn)) },
    { label: t('nextDue'), value: nextDueOn && formats.formatDate(nextDueOn) },
  ];
  if (voiding) {
    const message = t('voidedBy', { ...voiding, date: formats.formatDateTime(voiding.at) });
    return renderBanner({ tone: 'danger', title: t('void'), message, figures });
  }
  return renderBanner({
    tone: verdict === 'fit' ? 'success' : 'danger',
    title: translateCatalog(`verdict.${verdict}`),
    message: t(`verdictMessage.${verdict}`),
    figures,
  });
}

function renderChecklist({ t, translateCatalog }: ReportLocale, { results }: Inspection): Html {
  const hasNotes = results.some(({ note }) => note);
  return renderTable({
    columns: [
      { label: t('column.number'), widthPercent: 6 },
      { label: t('column.point') },
      { label: t('column.outcome'), widthPercent: 16 },
      ...(hasNotes ? [{ label: t('column.note'), widthPercent: 34 }] : []),
    ],
    rows: results.map(({ text, outcome, note }, index) => ({
      isFailed: outcome === 'fail',
      cells: [
        index + 1,
        text,
        html`<b class="${OUTCOME_CLASS_NAMES[outcome]}"
          >${translateCatalog(`outcome.${outcome}`)}</b
        >`,
        ...(hasNotes ? [html`<p class="note">${note}</p>`] : []),
      ],
    })),
  });
}

function renderPhotos({ t }: ReportLocale, { results, photos }: Inspection, images: ReportImages) {
  const captionedPhotos = [
    ...results.flatMap((result, index) =>
      (result.photos ?? []).map((fileRef) => ({
        fileRef,
        caption: t('pointNumber', { number: index + 1 }),
      })),
    ),
    ...photos.map((fileRef) => ({ fileRef, caption: '' })),
  ];
  const figures = captionedPhotos.map(
    ({ fileRef, caption }) =>
      html`<figure>
        <img src="${images.get(fileRef)}" alt="" />
        <figcaption class="secondary">${caption}</figcaption>
      </figure>`,
  );
  return (
    figures.length > 0 &&
    html`<h3>${t('photos')}</h3>
      <div class="photos">${figures}</div>`
  );
}

function renderFindings(
  locale: ReportLocale,
  inspection: Inspection,
  images: ReportImages,
): HtmlValue {
  const { t, translateCatalog, formats } = locale;
  const remarks = getRemarks(inspection);
  const closedDefects = inspection.snapshot.clearedDefects.map(
    ({ kind, at, note }) =>
      html`<p class="note">
        ${joinDetails(translateCatalog(`defectKind.${kind}`), formats.formatDateTime(at), note)}
      </p>`,
  );
  return [
    inspection.results.length > 0 &&
      html`<h3>${t('checklist')}</h3>
        ${renderChecklist(locale, inspection)}`,
    closedDefects.length > 0 &&
      html`<h3>${t('closedDefects')}</h3>
        ${closedDefects}`,
    remarks !== '' &&
      html`<h3>${t('remarks')}</h3>
        <p class="note">${remarks}</p>`,
    renderPhotos(locale, inspection, images),
  ];
}

/** Renders the signed report of an inspection and its members, from the stored record alone. */
export function renderInspectionReport(detail: InspectionDetail, images: ReportImages): string {
  const { inspection } = detail;
  const { snapshot, targetType } = inspection;
  const locale = getSnapshotLocale(inspection);
  const { t, formats } = locale;
  const members = sortFailuresFirst(detail.children);

  const memberSummary =
    members.length + snapshot.absentMembers.length > 0 &&
    html`<h2>${t(targetType === 'kit' ? 'kitItems' : 'components')}</h2>
      ${renderInspectionTable(locale, members, { absentMembers: snapshot.absentMembers })}`;
  const memberSections = members.map(
    (member) =>
      html`<div class="keep member">
        <h2><span>${getInspectedLabel(member)}</span>${renderVerdictWord(locale, member)}</h2>
        ${renderFacts(listTargetFacts(locale, member))} ${renderFindings(locale, member, images)}
      </div>`,
  );

  return renderPdfPage({
    language: snapshot.language,
    title: t(`title.${targetType}`),
    subtitle: getInspectedLabel(inspection),
    company: snapshot.company,
    reference: joinDetails(inspection.void && t('void'), t('reference', { id: inspection.id })),
    body: [
      renderVerdict(locale, detail),
      html`<h2>${t('identification')}</h2>`,
      renderFacts([
        ...listTargetFacts(locale, inspection),
        { label: t('fact.ruleSet'), value: snapshot.ruleSetVersion },
      ]),
      renderFindings(locale, inspection, images),
      memberSummary,
      renderSignature({
        statement: t('statement'),
        name: snapshot.inspector.name,
        details: listInspectorDetails(locale, snapshot),
        imageDataUri: images.get(inspection.signatureRef) ?? '',
        caption: `${formats.formatDateTime(inspection.doneOn)} (${snapshot.company.timeZone})`,
      }),
      memberSections,
    ],
  });
}
