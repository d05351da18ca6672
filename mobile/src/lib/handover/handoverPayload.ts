import type {
  Company,
  HandoverCreatePayload,
  HandoverLine,
  Item,
  Language,
  TargetType,
  Worker,
} from '@/api/types';
import { getCalendarDateInZone } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findKitMembers } from '@/lib/lookups';
import { getItemLabel, getModelName, type Target } from '@/lib/targets';
import { sortByText } from '@/lib/text';

import type { HandoverAssessment } from './handoverDraft';

const BLANK_LINE = {
  category: null,
  serial: null,
  kitName: null,
  size: null,
  expiresOn: null,
  quantity: 1,
};

function buildItemLine(item: Item, kitName: string | null): HandoverLine {
  const { category, serial, expiresOn } = item;
  const name = getModelName(item);
  return { ...BLANK_LINE, type: 'item', name, category, serial, expiresOn, kitName };
}

function buildTargetLines(records: CompanyRecords, target: Target | undefined): HandoverLine[] {
  if (target?.targetType === 'item') return [buildItemLine(target.record, null)];
  if (target?.targetType !== 'kit') return [];
  const { name, code } = target.record;
  const members = sortByText(findKitMembers(records, target.record), getItemLabel);
  return [
    { ...BLANK_LINE, type: 'kit', name, serial: code },
    ...members.map((member) => buildItemLine(member, name)),
  ];
}

/** What the worker signs for. A kit is followed by its members. */
export function buildReceiptLines(
  records: CompanyRecords,
  { equipment, garments }: HandoverAssessment,
): HandoverLine[] {
  return [
    ...equipment.flatMap(({ target }) => buildTargetLines(records, target)),
    ...garments.flatMap(({ stock, quantity }): HandoverLine[] =>
      stock
        ? [{ ...BLANK_LINE, type: 'workwear', name: stock.garmentType, size: stock.size, quantity }]
        : [],
    ),
  ];
}

interface HandoverSigning {
  records: CompanyRecords;
  company: Company;
  worker: Worker;
  issuerName: string;
  language: Language;
  /** The declaration that the worker read above the signature. */
  statement: string;
  signatureRef: string;
  signedAt: string;
  createUuid(): string;
}

export function buildHandoverPayload(
  assessment: HandoverAssessment,
  signing: HandoverSigning,
): HandoverCreatePayload {
  const { records, worker, issuerName, language, statement, signatureRef, createUuid } = signing;
  const { name, address, timeZone } = signing.company;
  const listIds = (targetType: TargetType) =>
    assessment.equipment
      .filter((line) => line.target?.targetType === targetType)
      .map(({ id }) => id);
  return {
    workerId: worker.id,
    issuedOn: getCalendarDateInZone(signing.signedAt, timeZone),
    itemIds: listIds('item'),
    kitIds: listIds('kit'),
    workwear: assessment.garments.map(({ stockId, quantity }) => ({
      issueId: createUuid(),
      stockId,
      quantity,
    })),
    signatureRef,
    receiptRef: createUuid(),
    snapshot: {
      language,
      company: { name, address, timeZone },
      workerName: worker.fullName,
      employeeCode: worker.employeeCode,
      unitName: records.units.get(worker.unitId)?.name ?? null,
      issuerName,
      statement,
      lines: buildReceiptLines(records, assessment),
    },
  };
}

/** Items and garments handed over. A kit counts as its members. */
export function countPieces(lines: readonly HandoverLine[]): number {
  return lines.reduce((sum, line) => sum + (line.type === 'kit' ? 0 : line.quantity), 0);
}
