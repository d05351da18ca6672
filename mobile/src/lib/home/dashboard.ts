import type { FallSystem } from '@/api/types';

import type { CalendarDate } from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import {
  compareSeverity,
  createStatusWindow,
  DASHBOARD_DUE_DAYS,
  summarizeFallSystemStatus,
  type StatusWindow,
} from '../status';
import { countItemsByStatus, type StatusCounts } from '../statusCounts';
import { compareStrings } from '../text';

export type SetupStep = 'unit' | 'items';

export interface SystemsOverview {
  /** Retired systems do not count. */
  totalCount: number;
  dueCount: number;
  /** Out of service or overdue, worst first. */
  unsafeSystems: FallSystem[];
}

export interface Dashboard {
  counts: StatusCounts;
  /** Retired items do not count. */
  itemCount: number;
  systems: SystemsOverview;
  /** The worst state among items and systems. */
  tone: 'success' | 'warning' | 'danger';
  /** Undefined once the company has equipment. */
  setupStep: SetupStep | undefined;
}

function summarizeSystems(records: CompanyRecords, window: StatusWindow): SystemsOverview {
  const entries = records.fallSystems
    .toArray()
    .filter((system) => !system.retiredOn)
    .map((system) => ({
      system,
      status: summarizeFallSystemStatus(records, system, window).status,
    }));
  const unsafeSystems = entries
    .filter(({ status }) => status === 'outOfService' || status === 'overdue')
    .sort(
      (first, second) =>
        compareSeverity(second.status, first.status) ||
        compareStrings(first.system.nextDueOn, second.system.nextDueOn),
    )
    .map(({ system }) => system);
  const dueCount = entries.filter(({ status }) => status === 'due').length;
  return { totalCount: entries.length, dueCount, unsafeSystems };
}

function getWorstTone(counts: StatusCounts, systems: SystemsOverview): Dashboard['tone'] {
  if (counts.overdue + counts.outOfService + systems.unsafeSystems.length > 0) return 'danger';
  return counts.due + systems.dueCount > 0 ? 'warning' : 'success';
}

function findSetupStep(records: CompanyRecords): SetupStep | undefined {
  if (records.items.size + records.fallSystems.size > 0) return undefined;
  return records.units.size === 0 ? 'unit' : 'items';
}

export function buildDashboard(records: CompanyRecords, today: CalendarDate): Dashboard {
  const window = createStatusWindow(today, DASHBOARD_DUE_DAYS);
  const counts = countItemsByStatus(records, window);
  const systems = summarizeSystems(records, window);
  return {
    counts,
    itemCount: records.items.size - counts.retired,
    systems,
    tone: getWorstTone(counts, systems),
    setupStep: findSetupStep(records),
  };
}
