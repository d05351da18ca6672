import type { HistoryEvent, Inspection, Item } from '@/api/types';

type CardEvent = HistoryEvent & { syncState: 'local' | 'synced' | 'conflict' | 'rejected' };

/** A row of a record card. The last two fields are undefined for other events, and when out of reach. */
export interface RecordCardEntry {
  event: CardEvent;
  inspection?: Inspection;
  signatureDataUri?: string;
}

/** The inspections, repairs and withdrawals among `events`, oldest first. A card only counts washes. */
export function selectCardEvents(events: readonly CardEvent[]): CardEvent[] {
  return events
    .filter(
      ({ kind, reason }) =>
        kind === 'inspected' ||
        kind === 'quarantined' ||
        kind === 'retired' ||
        (kind === 'serviced' && reason !== 'wash'),
    )
    .reverse();
}

export function countInspections(events: readonly CardEvent[]): number {
  return events.filter(({ kind }) => kind === 'inspected').length;
}

export function hasEveryInspection(item: Item, events: readonly CardEvent[]): boolean {
  return countInspections(events) >= item.inspectionCount;
}

export function lacksDetails({ event, inspection, signatureDataUri }: RecordCardEntry): boolean {
  return event.kind === 'inspected' && !(inspection && signatureDataUri);
}
