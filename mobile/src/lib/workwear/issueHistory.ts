import type { WorkwearIssue, WorkwearStock } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findIssuesByStock, findIssuesByWorker } from '@/lib/lookups';
import { compareStrings } from '@/lib/text';
import { getGarmentLabel, getOutstandingQuantity, isOutstanding } from '@/lib/workwear';

/** Newest first. Within one day, what the worker kept precedes what came back. */
export function listWorkerIssues(records: CompanyRecords, workerId: string): WorkwearIssue[] {
  return [...findIssuesByWorker(records, workerId)].sort(
    (first, second) =>
      compareStrings(second.issuedOn, first.issuedOn) ||
      Number(isOutstanding(second)) - Number(isOutstanding(first)) ||
      compareStrings(getGarmentLabel(first), getGarmentLabel(second)) ||
      compareStrings(first.id, second.id),
  );
}

/** The worker's latest issue from one of `sizes`, which are the stocks of one garment. */
export function findLastIssue(
  records: CompanyRecords,
  workerId: string,
  sizes: readonly WorkwearStock[],
): WorkwearIssue | undefined {
  return listWorkerIssues(records, workerId).find((issue) =>
    sizes.some((stock) => stock.id === issue.stockId),
  );
}

/** The size that the worker had last, or the garment's only size. */
export function suggestStockId(
  records: CompanyRecords,
  workerId: string | null,
  sizes: readonly WorkwearStock[],
): string | null {
  const lastIssue = workerId ? findLastIssue(records, workerId, sizes) : undefined;
  return lastIssue?.stockId ?? (sizes.length === 1 ? sizes[0]?.id : undefined) ?? null;
}

/** Counts only the workers that the user may see. */
export function countWithWorkers(records: CompanyRecords, stockId: string): number {
  return findIssuesByStock(records, stockId).reduce(
    (sum, issue) => sum + getOutstandingQuantity(issue),
    0,
  );
}
