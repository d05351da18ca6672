import type { FallSystem, Unit } from '@/api/types';

import type { CompanyRecords } from '../companyRecords';
import { groupBy } from '../groupBy';
import { compareStrings, sortByText } from '../text';
import { filterByQuery } from '../textSearch';
import { getUnitPath } from '../unitTree';

interface SiteGroup {
  site: Unit | undefined;
  systems: FallSystem[];
}

/** The nearest site at or above the unit. Without one, as in a manager's branch, the topmost unit. */
function findSite(records: CompanyRecords, unitId: string): Unit | undefined {
  const path = getUnitPath(records, unitId);
  return path.findLast(({ kind }) => kind === 'site') ?? path[0];
}

function compareSystems(first: FallSystem, second: FallSystem): number {
  return (
    Number(first.retiredOn !== null) - Number(second.retiredOn !== null) ||
    compareStrings(first.nextDueOn, second.nextDueOn) ||
    compareStrings(first.name, second.name)
  );
}

/** The systems that match `query`, by site. In a site the next inspection comes first, and retired systems last. */
export function groupSystemsBySite(
  records: CompanyRecords,
  query: string,
  getKindName: (system: FallSystem) => string,
): SiteGroup[] {
  const matches = filterByQuery(records.fallSystems.toArray(), query, (system) => [
    system.name,
    getKindName(system),
    system.locationNote,
    ...getUnitPath(records, system.unitId).map(({ name }) => name),
  ]);
  const systemsBySite = groupBy(matches, ({ unitId }) => findSite(records, unitId));
  const groups = [...systemsBySite].map(([site, systems]) => ({
    site,
    systems: systems.sort(compareSystems),
  }));
  return sortByText(groups, ({ site }) => site?.name ?? '');
}
