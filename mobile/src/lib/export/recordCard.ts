import type { Company, Item } from '@/api/types';
import type { Language } from '@/i18n';
import type { Formats } from '@/i18n/formats';
import { getCategoryName } from '@/lib/categories';
import type { CompanyRecords } from '@/lib/companyRecords';
import { getLatestInspectedOn } from '@/lib/dueDate';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { html, type Html } from '@/lib/pdf/html';
import { renderBanner, renderFacts, renderPdfPage, type PdfFact } from '@/lib/pdf/page';
import { isUsable, summarizeItemStatus, type StatusWindow } from '@/lib/status';
import { getItemLabel } from '@/lib/targets';
import { foldText } from '@/lib/text';

import { lacksDetails, type RecordCardEntry } from './recordCardEntries';
import { getCardLocale, renderEntryTable, type CardLocale } from './recordCardTable';

/** The card has a fixed set of fields, so one without a value stays on it. */
const NO_VALUE = '–';

export interface RecordCard {
  language: Language;
  formats: Formats;
  company: Company;
  records: CompanyRecords;
  window: StatusWindow;
  item: Item;
  entries: readonly RecordCardEntry[];
  /** Whether `entries` come from the whole of the server's current history. */
  hasAllEvents: boolean;
}

function renderStatus(locale: CardLocale, { records, item, window }: RecordCard): Html {
  const { t, translateReport, translateCatalog, formats } = locale;
  const { status, label, cause } = summarizeItemStatus(records, item, window);
  const inspectedOn = getLatestInspectedOn(item);
  const sentences = [
    !isUsable(status) && t('card.doNotUse'),
    t('card.statusOn', { date: formats.formatDate(window.today) }),
    cause?.targetType === 'fallSystem' && t('card.systemCause', { name: cause.record.name }),
  ];
  return renderBanner({
    tone: isUsable(status) ? 'success' : 'danger',
    title: translateCatalog(`status.${label}`),
    message: sentences.filter(Boolean).join(' '),
    figures: [
      {
        label: t('card.lastInspection'),
        value: inspectedOn
          ? formats.formatDate(inspectedOn)
          : translateCatalog('status.neverInspected'),
      },
      {
        label: translateReport('nextDue'),
        value: isUsable(status) || status === 'overdue' ? formats.formatDate(item.nextDueOn) : null,
      },
    ],
  });
}

/** The details need entering on only one item of a manufacturer. */
function findManufacturerContact({ items }: CompanyRecords, item: Item): string | undefined {
  const manufacturerKey = foldText(item.manufacturer);
  const source = [item, ...items.toArray()].find(
    ({ manufacturer, manufacturerContact }) =>
      manufacturerContact && foldText(manufacturer) === manufacturerKey,
  );
  return source?.manufacturerContact ?? undefined;
}

function listFacts(locale: CardLocale, { records, item }: RecordCard): PdfFact[] {
  const { t, translateReport, translateCatalog, formats } = locale;
  const formatDate = (date: string | null) => date && formats.formatDate(date);
  const fixedFacts = [
    ['category', getCategoryName(translateCatalog, item.category)],
    ['manufacturer', item.manufacturer],
    ['model', item.model],
    ['serial', item.serial],
    ['manufacturedOn', formatDate(item.manufacturedOn)],
    ['purchasedOn', formatDate(item.purchasedOn)],
    ['firstUseOn', formatDate(item.firstUseOn)],
    ['expiresOn', formatDate(item.expiresOn)],
    ['holder', records.workers.get(item.holderWorkerId)?.fullName],
    ['unit', records.units.get(item.unitId)?.name],
    ['batchNumber', item.batchNumber],
    ['interval', translateReport('months', { count: item.intervalMonths })],
  ] as const;
  const washes = item.washLimit ? `${item.washCount} / ${item.washLimit}` : String(item.washCount);
  return [
    ...fixedFacts.map(([key, value]) => ({
      label: translateReport(`fact.${key}`),
      value: value ?? NO_VALUE,
    })),
    { label: translateReport('fact.tagUid'), value: item.tagUid },
    { label: translateCatalog('targetType.kit'), value: records.kits.get(item.kitId)?.name },
    {
      label: translateCatalog('targetType.fallSystem'),
      value: records.fallSystems.get(item.systemId)?.name,
    },
    { label: t('card.washes'), value: item.washCount || item.washLimit ? washes : null },
    { label: t('card.retiredOn'), value: formatDate(item.retiredOn) },
    {
      label: t('card.manufacturerContact'),
      value: findManufacturerContact(records, item) ?? t('card.seeInstructions'),
      isWide: true,
    },
    { label: t('card.notes'), value: item.notes ?? NO_VALUE, isWide: true },
  ];
}

function renderOpenDefects({ t, translateCatalog, formats }: CardLocale, item: Item): Html {
  const lines = item.openDefects.map(({ kind, at, note }) => {
    const date = formats.formatDate(formats.getInstantDate(at));
    const text = joinDetails(date, translateCatalog(`defectKind.${kind}`), note);
    return html`<p class="note">${text}</p>`;
  });
  return html`<h2 class="danger">${t('card.openDefects')}</h2>
    ${lines}`;
}

/** Renders the equipment record that EN 365 asks for: the item's identity, then each inspection and repair. */
export function renderRecordCard(card: RecordCard): string {
  const { language, formats, company, item, entries } = card;
  const locale = getCardLocale(language, formats);
  const { t, translateReport } = locale;
  const isComplete = card.hasAllEvents && !entries.some(lacksDetails);
  return renderPdfPage({
    language,
    title: t('card.pdfTitle'),
    subtitle: getItemLabel(item),
    company,
    reference: joinDetails(
      !isComplete && t('card.incompleteTitle'),
      formats.formatDate(card.window.today),
    ),
    body: [
      renderStatus(locale, card),
      !isComplete &&
        html`<h2 class="danger">${t('card.incompleteTitle')}</h2>
          <p>${t('card.incompleteMessage')}</p>`,
      item.openDefects.length > 0 && renderOpenDefects(locale, item),
      html`<h2>${translateReport('identification')}</h2>`,
      renderFacts(listFacts(locale, card)),
      html`<h2>${t('card.history')}</h2>`,
      renderEntryTable(locale, item, entries) ??
        html`<p>${t(isComplete ? 'card.noEntries' : 'card.detailsUnavailable')}</p>`,
    ],
  });
}
