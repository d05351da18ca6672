/** Inspections and handovers for a `CompanySeeder`. The app renders their PDFs on first opening. */
import { randomUUID } from 'node:crypto';

import type { HandoverLine, InspectionResult, MemberInspection } from '@/api/types';
import { i18n } from '@/i18n';
import { getDefaultChecklistPoints, getPointText } from '@/lib/checklists';

import type { CompanySeeder, Seeded } from './companySeeder';
import { SAMPLE_FILES } from './sampleFiles';

type InspectableItem = Pick<Seeded<'item.create'>, 'id' | 'category'>;
type Inspection = Seeded<'inspection.create'>;

/** Default checklists open with this many points or fewer about history and markings. */
const GENERAL_POINT_COUNT = 4;

const translateCatalog = i18n.getFixedT('en', 'catalog');

function createPassingResults(category: string): InspectionResult[] {
  return getDefaultChecklistPoints(category).map((point) => ({
    key: point.key,
    text: getPointText(translateCatalog, category, point),
    outcome: 'pass',
  }));
}

function createFitFindings(results: InspectionResult[]) {
  return { results, verdict: 'fit' as const, clearedDefectIds: [], photos: [] };
}

function addInspection(
  company: CompanySeeder,
  fields: Partial<Inspection> & Pick<Inspection, 'targetType' | 'targetId' | 'results'>,
): Inspection {
  return company.addRecord('inspection.create', {
    ...createFitFindings(fields.results),
    doneOn: company.getInstant(),
    signatureRef: company.addFile(SAMPLE_FILES.signature),
    reportRef: randomUUID(),
    ...fields,
  });
}

function createFitMembers(items: InspectableItem[]): MemberInspection[] {
  return items.map(({ id, category }) => ({
    id: randomUUID(),
    targetId: id,
    ...createFitFindings(createPassingResults(category)),
  }));
}

/** Records a fit inspection in which every point passes. */
export function passItem(
  company: CompanySeeder,
  item: InspectableItem,
  fields: Partial<Inspection> = {},
): Inspection {
  const results = createPassingResults(item.category);
  return addInspection(company, { targetType: 'item', targetId: item.id, results, ...fields });
}

/** Records an unfit inspection: a point about condition fails, with `note` and a photo. */
export function failItem(company: CompanySeeder, item: InspectableItem, note: string): Inspection {
  const results = createPassingResults(item.category);
  const failedResult = results[GENERAL_POINT_COUNT] ?? results.at(-1);
  const photos = [company.addFile(SAMPLE_FILES.photo)];
  return addInspection(company, {
    targetType: 'item',
    targetId: item.id,
    results: results.map((result) =>
      result === failedResult ? { ...result, outcome: 'fail', note, photos } : result,
    ),
    verdict: 'unfit',
    note,
  });
}

export function passKit(
  company: CompanySeeder,
  kit: { id: string },
  members: InspectableItem[],
): Inspection {
  return addInspection(company, {
    targetType: 'kit',
    targetId: kit.id,
    results: [],
    members: createFitMembers(members),
  });
}

export function passFallSystem(
  company: CompanySeeder,
  system: Seeded<'fallSystem.create'>,
  components: InspectableItem[],
): Inspection {
  return addInspection(company, {
    targetType: 'fallSystem',
    targetId: system.id,
    results: createPassingResults(system.kind),
    members: createFitMembers(components),
  });
}

/** Records one fit inspection per item, and their batch. Returns the batch's id. */
export function passBatch(company: CompanySeeder, items: InspectableItem[]): string {
  const batchId = randomUUID();
  const inspectionIds = items.map((item) => passItem(company, item, { batchId }).id);
  company.enqueueMutation('inspectionBatch.create', batchId, {
    doneOn: company.getInstant(),
    inspectionIds,
    signatureRef: company.addFile(SAMPLE_FILES.signature),
    certificateRef: randomUUID(),
  });
  return batchId;
}

/** Records a signed handover of `items` and of one garment from each of `stocks`. */
export function addHandover(
  company: CompanySeeder,
  worker: Seeded<'worker.create'>,
  { items, stocks }: { items: Seeded<'item.create'>[]; stocks: Seeded<'workwearStock.create'>[] },
): Seeded<'handover.create'> {
  const emptyLine = { category: null, serial: null, kitName: null, size: null, expiresOn: null };
  const itemLines = items.map((item): HandoverLine => ({
    ...emptyLine,
    type: 'item',
    name: `${item.manufacturer} ${item.model}`,
    category: item.category,
    serial: item.serial,
    expiresOn: item.expiresOn ?? null,
    quantity: 1,
  }));
  const workwearLines = stocks.map(({ garmentType, size }): HandoverLine => ({
    ...emptyLine,
    type: 'workwear',
    name: garmentType,
    size,
    quantity: 1,
  }));
  const { name, address, timeZone } = company.record;
  return company.addRecord('handover.create', {
    workerId: worker.id,
    issuedOn: company.getDate(),
    itemIds: items.map(({ id }) => id),
    kitIds: [],
    workwear: stocks.map(({ id }) => ({ issueId: randomUUID(), stockId: id, quantity: 1 })),
    signatureRef: company.addFile(SAMPLE_FILES.signature),
    receiptRef: randomUUID(),
    snapshot: {
      language: 'en',
      company: { name, address, timeZone },
      workerName: worker.fullName,
      employeeCode: worker.employeeCode ?? null,
      unitName: null,
      issuerName: company.author.user.name ?? company.author.user.email,
      statement: i18n.getFixedT('en', 'handover')('statement'),
      lines: [...itemLines, ...workwearLines],
    },
  });
}
