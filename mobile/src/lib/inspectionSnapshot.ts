import type {
  Company,
  InspectionSnapshot,
  InspectorSnapshot,
  Language,
  TargetSnapshot,
} from '@/api/types';

import { getCalendarDateInZone } from './calendarDate';
import type { CompanyRecords } from './companyRecords';
import { getAppliedRuleSet, getRuleSetLabel } from './compliance/ruleSets';
import { computeNextDueOn, getLatestInspectedOn } from './dueDate';
import { getModelName, type Target } from './targets';

export interface InspectionSnapshotInput {
  company: Company;
  target: Target;
  inspector: InspectorSnapshot;
  language: Language;
  /** RFC 3339. */
  doneOn: string;
  /** Empty for an unfit verdict, which clears nothing. */
  clearedDefectIds: readonly string[];
  absentMemberIds: readonly string[];
}

function buildTargetSnapshot(
  records: CompanyRecords,
  { targetType, record }: Target,
): TargetSnapshot {
  const holderWorkerId = targetType === 'fallSystem' ? null : record.holderWorkerId;
  const common: Omit<TargetSnapshot, 'name'> = {
    category: null,
    manufacturer: null,
    model: null,
    serial: null,
    batchNumber: null,
    tagUid: record.tagUid,
    manufacturedOn: null,
    purchasedOn: null,
    firstUseOn: null,
    installedOn: null,
    expiresOn: null,
    intervalMonths: null,
    locationNote: null,
    unitName: records.units.get(record.unitId)?.name ?? null,
    holderName: records.workers.get(holderWorkerId)?.fullName ?? null,
  };

  switch (targetType) {
    case 'kit':
      return { ...common, name: record.name, serial: record.code };
    case 'fallSystem': {
      const { name, kind, installedOn, intervalMonths, locationNote } = record;
      return { ...common, name, category: kind, installedOn, intervalMonths, locationNote };
    }
    case 'item':
      return {
        ...common,
        name: getModelName(record),
        category: record.category,
        manufacturer: record.manufacturer,
        model: record.model,
        serial: record.serial,
        batchNumber: record.batchNumber,
        manufacturedOn: record.manufacturedOn,
        purchasedOn: record.purchasedOn,
        firstUseOn: record.firstUseOn,
        expiresOn: record.expiresOn,
        intervalMonths: record.intervalMonths,
      };
  }
}

/** Captures what the signed report prints, from the records as they are before the inspection is saved. */
export function buildInspectionSnapshot(
  records: CompanyRecords,
  input: InspectionSnapshotInput,
): InspectionSnapshot {
  const {
    company: { name, address, timeZone },
    target,
    inspector,
    language,
  } = input;
  const { firm, qualification, qualificationExpiresOn } = inspector;
  const equipment = target.targetType === 'kit' ? undefined : target.record;
  const lastInspectedOn = getCalendarDateInZone(input.doneOn, timeZone);
  const { lastInspection } = target.record;
  const lastRecordedOn = lastInspection && getCalendarDateInZone(lastInspection.doneOn, timeZone);

  return {
    language,
    company: { name, address, timeZone },
    inspector: { name: inspector.name, firm, qualification, qualificationExpiresOn },
    target: buildTargetSnapshot(records, target),
    previousInspectedOn: equipment ? (getLatestInspectedOn(equipment) ?? null) : lastRecordedOn,
    nextDueOn: equipment ? computeNextDueOn({ ...equipment, lastInspectedOn }) : null,
    clearedDefects:
      equipment?.openDefects.filter(({ id }) => input.clearedDefectIds.includes(id)) ?? [],
    absentMembers: input.absentMemberIds.flatMap((id) => {
      const item = records.items.get(id);
      return item ? { id, name: getModelName(item), serial: item.serial } : [];
    }),
    ruleSetVersion: getRuleSetLabel(getAppliedRuleSet(input.company), language),
  };
}
