import type { WorkwearIssue, WorkwearStock } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import type { Refusal } from './refusal';
import { foldText } from './text';

type GarmentIdentity = Pick<WorkwearStock, 'garmentType' | 'size'>;

/** How many garments of `issue` the worker still has. */
export function getOutstandingQuantity(issue: WorkwearIssue): number {
  return issue.quantity - issue.returnedQuantity - issue.dismissedQuantity;
}

export function isOutstanding(issue: WorkwearIssue): boolean {
  return getOutstandingQuantity(issue) > 0;
}

export function getGarmentLabel({ garmentType, size }: GarmentIdentity): string {
  return `${garmentType} · ${size}`;
}

export function checkStockAvailable(stock: WorkwearStock, quantity: number): Refusal | undefined {
  if (quantity <= stock.quantity) return undefined;
  return {
    code: 'insufficientStock',
    availableQuantity: stock.quantity,
    relatedRecord: { targetType: 'workwearStock', id: stock.id, label: getGarmentLabel(stock) },
  };
}

/** Ignores letter case and surrounding spaces, as the uniqueness rule does. */
export function findStockByGarment(
  records: CompanyRecords,
  { garmentType, size }: GarmentIdentity,
): WorkwearStock | undefined {
  return records.workwearStocks
    .toArray()
    .find(
      (stock) =>
        foldText(stock.garmentType) === foldText(garmentType) &&
        foldText(stock.size) === foldText(size),
    );
}
