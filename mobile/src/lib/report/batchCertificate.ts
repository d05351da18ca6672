import type { Inspection, InspectionBatchDetail } from '@/api/types';
import { html } from '@/lib/pdf/html';
import { renderBanner, renderFacts, renderPdfPage, renderSignature } from '@/lib/pdf/page';
import { sortByText } from '@/lib/text';

import { renderInspectionTable } from './inspectionTable';
import { getInspectedLabel, getSnapshotLocale, listInspectorDetails } from './reportFacts';

/** In display order, failures first. */
export function groupBatchInspections(inspections: readonly Inspection[]) {
  const sorted = sortByText(inspections, getInspectedLabel);
  const valid = sorted.filter((inspection) => !inspection.void);
  return {
    unfit: valid.filter(({ verdict }) => verdict === 'unfit'),
    fit: valid.filter(({ verdict }) => verdict === 'fit'),
    void: sorted.filter((inspection) => inspection.void),
  };
}

/** Renders the certificate of a signed batch, from its stored inspections alone. */
export function renderBatchCertificate(
  { batch, inspections }: InspectionBatchDetail,
  signatureDataUri: string,
): string {
  const [firstInspection] = inspections;
  if (!firstInspection) throw new Error(`Batch ${batch.id} must have an inspection, got none`);
  const { snapshot } = firstInspection;
  const locale = getSnapshotLocale(firstInspection);
  const { t, translateCatalog, formats } = locale;
  const groups = groupBatchInspections(inspections);
  const signedOn = formats.getInstantDate(batch.doneOn);
  const unfitCount = groups.unfit.length;

  const sections = (['unfit', 'fit', 'void'] as const).map(
    (key) =>
      groups[key].length > 0 &&
      html`<h2>${t(`certificate.section.${key}`)} (${groups[key].length})</h2>
        ${renderInspectionTable(locale, groups[key], { showsPointNotes: true })}`,
  );

  return renderPdfPage({
    language: snapshot.language,
    title: t('certificate.title'),
    subtitle: formats.formatDate(signedOn, 'long'),
    company: snapshot.company,
    reference: t('reference', { id: batch.id }),
    body: [
      renderBanner({
        tone: unfitCount > 0 ? 'danger' : 'success',
        title: t('certificate.itemCount', { count: groups.fit.length + unfitCount }),
        message:
          unfitCount > 0
            ? t('certificate.someUnfit', { count: unfitCount })
            : t('certificate.allFit'),
        figures: [
          { label: translateCatalog('verdict.fit'), value: String(groups.fit.length) },
          { label: translateCatalog('verdict.unfit'), value: String(unfitCount) },
        ],
      }),
      renderFacts([
        { label: t('certificate.issuedOn'), value: formats.formatDate(signedOn) },
        { label: t('certificate.inspector'), value: snapshot.inspector.name },
        { label: t('fact.ruleSet'), value: snapshot.ruleSetVersion },
      ]),
      sections,
      renderSignature({
        statement: t('certificate.statement'),
        name: snapshot.inspector.name,
        details: listInspectorDetails(locale, snapshot),
        imageDataUri: signatureDataUri,
        caption: `${formats.formatDateTime(batch.doneOn)} (${snapshot.company.timeZone})`,
      }),
    ],
  });
}
