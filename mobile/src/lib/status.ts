import type { FallSystem, Item, Kit } from '@/api/types';

import { addCalendarDays, type CalendarDate } from './calendarDate';
import type { CompanyRecords } from './companyRecords';
import { getLatestInspectedOn } from './dueDate';
import { findKitMembers, findSystemComponents } from './lookups';
import type { Target } from './targets';
import { isPastWashLimit, type WashFacts } from './workwear/washLimit';

export type Status = 'inService' | 'due' | 'overdue' | 'outOfService' | 'retired';

/** Why no inspection can make an item usable again. Its status is `overdue`, or worse. */
export type ServiceLifeEnd = 'expired' | 'washLimitExceeded';

/** What a badge shows; a key of `catalog:status`. `empty` is a kit without members. */
export type StatusLabel = Status | ServiceLifeEnd | 'empty';

export interface StatusWindow {
  today: CalendarDate;
  /** The last date that counts as due. */
  dueThroughOn: CalendarDate;
}

export interface StatusSummary {
  /** Undefined only for an empty kit. */
  status: Status | undefined;
  label: StatusLabel;
  isNeverInspected: boolean;
  /** The other record that the status comes from: a kit's member, a system's component or a component's system. */
  cause?: Target;
}

type StatusFacts = Pick<Item, 'nextDueOn' | 'openDefects' | 'retiredOn'> & WashFacts;

/** The window of Home's "due within 30 days" count, whatever the user's reminder days are. */
export const DASHBOARD_DUE_DAYS = 30;

const SEVERITY: Record<Status, number> = {
  inService: 0,
  due: 1,
  overdue: 2,
  outOfService: 3,
  retired: 4,
};

export function createStatusWindow(today: CalendarDate, reminderDays: number): StatusWindow {
  return { today, dueThroughOn: addCalendarDays(today, reminderDays) };
}

export function isUsable(status: Status | undefined): status is 'inService' | 'due' {
  return status === 'inService' || status === 'due';
}

/** Positive when `first` is worse than `second`. */
export function compareSeverity(first: Status, second: Status): number {
  return SEVERITY[first] - SEVERITY[second];
}

export function isExpired({ expiresOn }: Pick<Item, 'expiresOn'>, today: CalendarDate): boolean {
  return expiresOn !== null && today > expiresOn;
}

export function findServiceLifeEnd(item: Item, today: CalendarDate): ServiceLifeEnd | undefined {
  if (isExpired(item, today)) return 'expired';
  return isPastWashLimit(item) ? 'washLimitExceeded' : undefined;
}

/** Whether the item's own status would be `due` or `overdue` if it had no defect. */
export function isItemDue(item: Item, window: StatusWindow): boolean {
  return item.nextDueOn <= window.dueThroughOn || isPastWashLimit(item);
}

/** The status from a record's own facts. Screens show `getItemStatus` or a summary, which add related records. */
export function getOwnStatus(facts: StatusFacts, window: StatusWindow): Status {
  if (facts.retiredOn) return 'retired';
  if (facts.openDefects.length > 0) return 'outOfService';
  if (window.today > facts.nextDueOn || isPastWashLimit(facts)) return 'overdue';
  return facts.nextDueOn <= window.dueThroughOn ? 'due' : 'inService';
}

/** Of equally bad items, returns the one that is due first. */
function findWorstItem(items: readonly Item[], window: StatusWindow): Item | undefined {
  let worst: Item | undefined;
  for (const item of items) {
    const difference = worst
      ? compareSeverity(getOwnStatus(item, window), getOwnStatus(worst, window))
      : 1;
    if (difference > 0 || (difference === 0 && worst && item.nextDueOn < worst.nextDueOn))
      worst = item;
  }
  return worst;
}

function getOwnLabel(item: Item, window: StatusWindow): StatusLabel {
  const status = getOwnStatus(item, window);
  return status === 'overdue' ? (findServiceLifeEnd(item, window.today) ?? status) : status;
}

export function summarizeFallSystemStatus(
  records: CompanyRecords,
  system: FallSystem,
  window: StatusWindow,
): StatusSummary & { status: Status } {
  const isNeverInspected = !getLatestInspectedOn(system);
  const ownStatus = getOwnStatus(system, window);
  const component = findWorstItem(findSystemComponents(records, system.id), window);
  if (component) {
    const status = getOwnStatus(component, window);
    if (compareSeverity(status, ownStatus) > 0) {
      return {
        status,
        label: getOwnLabel(component, window),
        isNeverInspected,
        cause: { targetType: 'item', record: component },
      };
    }
  }
  return { status: ownStatus, label: ownStatus, isNeverInspected };
}

/**
 * The worse of the item's own status and the one that its system shows, so a failed line also stops its anchors.
 * A component of a retired system is out of service: it is not retired itself, but nobody may hang from it.
 */
export function getItemStatus(records: CompanyRecords, item: Item, window: StatusWindow): Status {
  const ownStatus = getOwnStatus(item, window);
  const system = records.fallSystems.get(item.systemId);
  if (!system) return ownStatus;
  const systemStatus = system.retiredOn
    ? 'outOfService'
    : summarizeFallSystemStatus(records, system, window).status;
  return compareSeverity(systemStatus, ownStatus) > 0 ? systemStatus : ownStatus;
}

export function summarizeItemStatus(
  records: CompanyRecords,
  item: Item,
  window: StatusWindow,
): StatusSummary & { status: Status } {
  const isNeverInspected = !getLatestInspectedOn(item);
  const status = getItemStatus(records, item, window);
  const system = records.fallSystems.get(item.systemId);
  if (system && status !== getOwnStatus(item, window)) {
    return {
      status,
      label: status,
      isNeverInspected,
      cause: { targetType: 'fallSystem', record: system },
    };
  }
  return { status, label: getOwnLabel(item, window), isNeverInspected };
}

/** A kit shows its worst member, and counts as never inspected while any member does. */
function summarizeKitStatus(
  records: CompanyRecords,
  kit: Kit,
  window: StatusWindow,
): StatusSummary {
  const members = findKitMembers(records, kit);
  const worstMember = findWorstItem(members, window);
  if (!worstMember) return { status: undefined, label: 'empty', isNeverInspected: false };
  const status = getOwnStatus(worstMember, window);
  return {
    status,
    label: getOwnLabel(worstMember, window),
    isNeverInspected: members.some((member) => !getLatestInspectedOn(member)),
    cause: status === 'inService' ? undefined : { targetType: 'item', record: worstMember },
  };
}

export function summarizeTargetStatus(
  records: CompanyRecords,
  target: Target,
  window: StatusWindow,
): StatusSummary {
  switch (target.targetType) {
    case 'item':
      return summarizeItemStatus(records, target.record, window);
    case 'kit':
      return summarizeKitStatus(records, target.record, window);
    case 'fallSystem':
      return summarizeFallSystemStatus(records, target.record, window);
  }
}
