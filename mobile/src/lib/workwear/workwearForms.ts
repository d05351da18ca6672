import { Type } from 'class-transformer';
import { ValidateNested } from 'class-validator';

import type { CompanyRecords } from '@/lib/companyRecords';
import {
  checkInteger,
  ISSUE_QUANTITY_RANGE,
  MAX_NOTE_LENGTH,
  STOCK_QUANTITY_RANGE,
} from '@/lib/fieldRules';
import { OptionalText, RequiredChoice, RequiredText, Rule } from '@/lib/forms/formRules';
import { foldText, isBlank } from '@/lib/text';
import { findStockByGarment } from '@/lib/workwear';

const MAX_GARMENT_TYPE_LENGTH = 120;
const MAX_SIZE_LENGTH = 30;

function getIssueQuantityError(quantity: number): string | undefined {
  return checkInteger(quantity, ISSUE_QUANTITY_RANGE) && 'workwear:errors.issueQuantity';
}

/** Null is a blank field, which counts as none. */
function getStockQuantityError(quantity: number | null): string | undefined {
  return checkInteger(quantity ?? 0, STOCK_QUANTITY_RANGE) && 'workwear:errors.stockQuantity';
}

export class IssueForm {
  @RequiredChoice()
  workerId: string | null = null;

  @RequiredChoice()
  garmentType: string | null = null;

  @Rule<IssueForm, string | null>((stockId, { garmentType }) =>
    garmentType !== null && stockId === null ? 'workwear:errors.chooseSize' : undefined,
  )
  stockId: string | null = null;

  @Rule(getIssueQuantityError)
  quantity: number = 1;
}

export class CloseIssueForm {
  action: 'return' | 'dismiss' = 'return';

  @Rule(getIssueQuantityError)
  quantity: number = 1;

  @Rule<CloseIssueForm, string>((reason, { action }) =>
    action === 'dismiss' && isBlank(reason) ? 'workwear:errors.dismissReason' : undefined,
  )
  @OptionalText(MAX_NOTE_LENGTH)
  reason: string = '';
}

export class CorrectionForm {
  @Rule(getStockQuantityError)
  countedQuantity: number = 0;

  @RequiredText(MAX_NOTE_LENGTH)
  note: string = '';
}

export class StockForm {
  @RequiredText(MAX_GARMENT_TYPE_LENGTH)
  garmentType: string = '';

  @RequiredText(MAX_SIZE_LENGTH)
  size: string = '';

  @Rule(getStockQuantityError)
  lowStockLevel: number | null = null;
}

export class SizeLine {
  @RequiredText(MAX_SIZE_LENGTH)
  size: string = '';

  @Rule(getStockQuantityError)
  quantity: number | null = null;
}

export class GarmentForm {
  @RequiredText(MAX_GARMENT_TYPE_LENGTH)
  garmentType: string = '';

  @Rule(getStockQuantityError)
  lowStockLevel: number | null = null;

  @ValidateNested({ each: true })
  @Type(() => SizeLine)
  sizes: SizeLine[] = [];
}

/** The index of the first size that the stock list or an earlier line already has, or -1. */
export function findDuplicateSizeIndex(
  records: CompanyRecords,
  { garmentType, sizes }: GarmentForm,
): number {
  const sizeKeys = sizes.map(({ size }) => foldText(size));
  return sizes.findIndex(
    ({ size }, index) =>
      sizeKeys.indexOf(foldText(size)) < index ||
      findStockByGarment(records, { garmentType, size }) !== undefined,
  );
}

class DeliveryLine {
  stockId: string = '';

  @Rule(getStockQuantityError)
  quantity: number = 0;
}

export class DeliveryForm {
  @ValidateNested({ each: true })
  @Type(() => DeliveryLine)
  lines: DeliveryLine[] = [];

  @OptionalText(MAX_NOTE_LENGTH)
  note: string = '';
}

export class CareForm {
  reason: 'wash' | 'repair' = 'wash';

  @Rule<CareForm, string>((note, { reason }) =>
    reason === 'repair' && isBlank(note) ? 'workwear:errors.repairNote' : undefined,
  )
  @OptionalText(MAX_NOTE_LENGTH)
  note: string = '';
}
