import type { Barcode } from '@/device/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findTargetByTagUid, type Target } from '@/lib/targets';

import { findItemsByBarcode } from './findItemsByBarcode';
import { toItemTarget } from './targetSearch';

export type Scan = { tagUid: string } | { barcode: Barcode };

/** The one record that `scan` identifies, if there is one. */
export function findScannedTarget(records: CompanyRecords, scan: Scan): Target | undefined {
  if ('tagUid' in scan) return findTargetByTagUid(records, scan.tagUid);
  const { items, isExact } = findItemsByBarcode(records, scan.barcode);
  return isExact && items[0] ? toItemTarget(items[0]) : undefined;
}
