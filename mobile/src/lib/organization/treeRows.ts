import type { Unit } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { createQueryMatcher, toSearchText } from '@/lib/textSearch';
import { flattenUnitTree, getUnitPath, type UnitTreeRow } from '@/lib/unitTree';

/** A larger tree opens with only its top level visible. */
const MAX_EXPANDED_UNIT_COUNT = 25;

export interface OrganizationRow extends UnitTreeRow {
  /** Undefined when the row cannot be expanded or collapsed. */
  isExpanded: boolean | undefined;
  /** Whether this is the last visible row of its root unit. */
  isLastOfRoot: boolean;
}

function isLastOfRoot(rows: readonly UnitTreeRow[], index: number): boolean {
  return (rows[index + 1]?.depth ?? 0) === 0;
}

/** Lists the visible rows. `expansions` holds the user's choices by unit id. */
export function listTreeRows(
  records: CompanyRecords,
  expansions: ReadonlyMap<string, boolean>,
): OrganizationRow[] {
  const isSmallTree = records.units.size <= MAX_EXPANDED_UNIT_COUNT;
  const isExpanded = (unit: Unit) => expansions.get(unit.id) ?? isSmallTree;
  return flattenUnitTree(records, isExpanded).map((row, index, rows) => ({
    ...row,
    isExpanded: row.hasChildren ? isExpanded(row.unit) : undefined,
    isLastOfRoot: isLastOfRoot(rows, index),
  }));
}

/** Lists the units whose name matches `query`, each under the units above it. */
export function searchTreeRows(records: CompanyRecords, query: string): OrganizationRow[] {
  const isMatch = createQueryMatcher(query);
  const visibleUnits = new Set(
    records.units
      .toArray()
      .filter((unit) => isMatch(toSearchText(unit.name)))
      .flatMap((unit) => getUnitPath(records, unit.id)),
  );
  return flattenUnitTree(records, (unit) => visibleUnits.has(unit))
    .filter(({ unit }) => visibleUnits.has(unit))
    .map((row, index, rows) => ({
      ...row,
      isExpanded: undefined,
      isLastOfRoot: isLastOfRoot(rows, index),
    }));
}
