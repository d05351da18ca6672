import type { SyncScope } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';

/** The server's records of one company, as of `cursor`. */
export interface Replica {
  records: CompanyRecords;
  scope: SyncScope;
  cursor: string;
  epoch: string;
  /** The mutations in the outbox whose effect `records` already shows. */
  appliedMutationIds: readonly string[];
}
