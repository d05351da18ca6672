import type { Handover, HandoverLine } from '@/api/types';
import { i18n } from '@/i18n';
import { createFormats } from '@/i18n/formats';
import { getCategoryName } from '@/lib/categories';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { html } from '@/lib/pdf/html';
import { renderFacts, renderPdfPage, renderSignature, renderTable } from '@/lib/pdf/page';

/** Renders the receipt from the stored handover alone, in the language in which it was signed. */
export function renderReceipt(handover: Handover, signatureDataUri: string): string {
  const { snapshot, issuedOn } = handover;
  const { language, company } = snapshot;
  const t = i18n.getFixedT(language, 'handover');
  const translateCatalog = i18n.getFixedT(language, 'catalog');
  const formats = createFormats({ language, timeZone: company.timeZone, today: issuedOn });

  function renderEquipmentCells(line: HandoverLine) {
    if (line.type === 'kit') {
      return [html`<b>${line.name}</b>`, translateCatalog('targetType.kit'), line.serial, '', ''];
    }
    return [
      html`${line.name}
      ${!!line.kitName && html`<p class="secondary">${t('inKit', { name: line.kitName })}</p>`}`,
      line.category && getCategoryName(translateCatalog, line.category),
      line.serial,
      line.expiresOn ? formats.formatDate(line.expiresOn) : '–',
      formats.formatNumber(line.quantity),
    ];
  }

  const equipment = snapshot.lines.filter((line) => line.type !== 'workwear');
  const garments = snapshot.lines.filter((line) => line.type === 'workwear');
  const quantityColumn = { label: t('receipt.quantity'), widthPercent: 12 };
  const equipmentTable = renderTable({
    columns: [
      { label: t('receipt.model') },
      { label: t('receipt.type'), widthPercent: 23 },
      { label: t('receipt.serial'), widthPercent: 19 },
      { label: t('receipt.expiresOn'), widthPercent: 15 },
      quantityColumn,
    ],
    rows: equipment.map((line) => ({ cells: renderEquipmentCells(line) })),
  });
  const garmentTable = renderTable({
    columns: [
      { label: t('receipt.garment') },
      { label: t('receipt.size'), widthPercent: 34 },
      quantityColumn,
    ],
    rows: garments.map(({ name, size, quantity }) => ({
      cells: [name, size, formats.formatNumber(quantity)],
    })),
  });

  return renderPdfPage({
    language,
    title: t('receipt.title'),
    subtitle: joinDetails(snapshot.workerName, formats.formatDate(issuedOn, 'long')),
    company,
    reference: t('receipt.reference', { id: handover.id }),
    body: [
      renderFacts([
        { label: t('worker'), value: snapshot.workerName },
        { label: t('receipt.employeeCode'), value: snapshot.employeeCode },
        { label: t('receipt.unit'), value: snapshot.unitName },
        { label: t('issuer'), value: snapshot.issuerName },
      ]),
      equipment.length > 0 &&
        html`<h2>${t('equipment')}</h2>
          ${equipmentTable}`,
      garments.length > 0 &&
        html`<h2>${t('workwear')}</h2>
          ${garmentTable}`,
      renderSignature({
        statement: snapshot.statement,
        name: snapshot.workerName,
        details: [snapshot.employeeCode],
        imageDataUri: signatureDataUri,
        caption: `${formats.formatDateTime(handover.signedAt)} (${company.timeZone})`,
      }),
    ],
  });
}
