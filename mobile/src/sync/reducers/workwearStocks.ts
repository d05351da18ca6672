import type { WorkwearStockCreatePayload } from '@/api/types';
import { removeRecords, type CompanyRecords } from '@/lib/companyRecords';
import { checkInteger, checkRequiredText, STOCK_QUANTITY_RANGE } from '@/lib/fieldRules';
import { findIssuesByStock } from '@/lib/lookups';
import { toFieldRefusal, type Refusal } from '@/lib/refusal';
import { checkStockAvailable, findStockByGarment, isOutstanding } from '@/lib/workwear';

import {
  checkUnusedId,
  editRecord,
  insertRecord,
  mergeChanges,
  patchRecords,
  RECORD_NOT_FOUND,
} from './recordWrites';
import type { MutationHandlers } from './types';

/** Stops at zero when a pull shows that another phone took the garments first. */
export function addToStock(
  records: CompanyRecords,
  stockId: string,
  quantityDelta: number,
): CompanyRecords {
  const stock = records.workwearStocks.get(stockId);
  if (!stock) return records;
  return patchRecords(records, 'workwearStocks', [stockId], {
    quantity: Math.max(0, stock.quantity + quantityDelta),
  });
}

function checkStockFields(
  records: CompanyRecords,
  stockId: string,
  fields: WorkwearStockCreatePayload,
): Refusal | undefined {
  const duplicate = findStockByGarment(records, fields);
  return (
    toFieldRefusal({
      garmentType: checkRequiredText(fields.garmentType),
      size: checkRequiredText(fields.size),
      lowStockLevel: checkInteger(fields.lowStockLevel ?? 0, STOCK_QUANTITY_RANGE),
    }) ??
    (duplicate && duplicate.id !== stockId
      ? { code: 'duplicateStock', fields: { size: 'duplicate' } }
      : undefined)
  );
}

export const workwearStockHandlers: MutationHandlers<`workwearStock.${'create' | 'update' | 'delete' | 'adjust'}`> =
  {
    'workwearStock.create': {
      check: (records, { recordId, payload }) =>
        toFieldRefusal({ quantity: checkInteger(payload.quantity ?? 0, STOCK_QUANTITY_RANGE) }) ??
        checkUnusedId(records, 'workwearStocks', recordId) ??
        checkStockFields(records, recordId, payload),
      apply: (records, { recordId, payload }, { companyId }) =>
        insertRecord(records, 'workwearStocks', {
          ...payload,
          id: recordId,
          companyId,
          version: 1,
          lowStockLevel: payload.lowStockLevel ?? null,
          quantity: payload.quantity ?? 0,
        }),
    },

    'workwearStock.update': {
      check(records, { recordId, payload }) {
        const stock = records.workwearStocks.get(recordId);
        return stock
          ? checkStockFields(records, recordId, mergeChanges(stock, payload))
          : RECORD_NOT_FOUND;
      },
      apply: (records, { recordId, payload }) =>
        editRecord(records, 'workwearStocks', recordId, payload),
    },

    'workwearStock.delete': {
      check(records, { recordId }) {
        const quantity = records.workwearStocks.get(recordId)?.quantity ?? 0;
        const isIssued = findIssuesByStock(records, recordId).some(isOutstanding);
        return quantity > 0 || isIssued ? { code: 'stockInUse' } : undefined;
      },
      apply: (records, { recordId }) => removeRecords(records, 'workwearStocks', [recordId]),
    },

    'workwearStock.adjust': {
      check(records, { recordId, payload: { quantityDelta, reason } }) {
        const stock = records.workwearStocks.get(recordId);
        if (!stock) return RECORD_NOT_FOUND;
        const amount = reason === 'receive' ? quantityDelta : Math.abs(quantityDelta);
        return (
          toFieldRefusal({
            quantityDelta: checkInteger(amount, { ...STOCK_QUANTITY_RANGE, min: 1 }),
          }) ?? checkStockAvailable(stock, -quantityDelta)
        );
      },
      apply: (records, { recordId, payload }) =>
        addToStock(records, recordId, payload.quantityDelta),
    },
  };
