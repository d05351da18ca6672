import type { UserStorage } from '../storage/userStorage';
import type { ChangeLog } from './changeLog';
import type { Replica } from './types';

const NAMESPACE = 'replica';
const FORMAT_VERSION = 3;

type ReplicaPosition = Omit<Replica, 'records'>;

/** The records are the result of applying the chunks in their order, then the journal. */
export interface ReplicaLayout {
  /** Rises with each write. It is part of a new chunk's name, so no write replaces a live chunk. */
  revision: number;
  /** Each starts with `<collection>/`. */
  chunkNames: readonly string[];
  /** The latest changes, until they are enough for a chunk. */
  journal: ChangeLog;
  /** The number of changes that were appended since all records were last written. */
  appendedCount: number;
}

/** Writing it is what commits a change. */
export type Manifest = ReplicaPosition & ReplicaLayout;

interface ManifestV1 extends ReplicaPosition {
  revision: number;
  /** By `<collection>/<shardIndex>`. */
  shards: Record<string, [revision: number, chunkCount: number]>;
}

/** The chunks of version 2 are valid as they are. They are not packed, so the next write compacts them. */
function upgradeManifestV2(manifest: Omit<Manifest, 'appendedCount'>): Manifest {
  return { ...manifest, appendedCount: Number.MAX_SAFE_INTEGER };
}

function upgradeManifestV1({ shards, ...manifest }: ManifestV1): Manifest {
  const chunkNames = Object.entries(shards).flatMap(([shardName, [revision, chunkCount]]) =>
    Array.from({ length: chunkCount }, (_, index) => `${shardName}/${revision}.${index}`),
  );
  return upgradeManifestV2({ ...manifest, chunkNames, journal: {} });
}

/** Keyed by company id. Reads every format version and writes the current one. */
export function openManifestStorage(storage: UserStorage) {
  return storage.openNamespace<Manifest>(NAMESPACE, FORMAT_VERSION, {
    1: upgradeManifestV1,
    2: upgradeManifestV2,
  });
}
