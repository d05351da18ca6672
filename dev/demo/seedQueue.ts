import { randomUUID } from 'node:crypto';

import type { Mutation } from '@/api/types';

import type { ApiSession } from './apiSession';

const MAX_MUTATIONS_PER_PUSH = 200;

interface MutationBatch {
  author: ApiSession;
  mutations: Mutation[];
}

interface Upload {
  author: ApiSession;
  fileRef: string;
  filePath: string;
}

/** One company's unsent mutations and files, which may have several authors. */
export class SeedQueue {
  private readonly batches: MutationBatch[] = [];
  private readonly uploads: Upload[] = [];
  private readonly fileRefsByKey = new Map<string, string>();
  private sequenceNumber = 0;

  constructor(private readonly companyId: string) {}

  /** Returns 1, 2, 3 and so on: a source of unique serials and codes. */
  getNextNumber(): number {
    this.sequenceNumber += 1;
    return this.sequenceNumber;
  }

  addMutation(author: ApiSession, mutation: Mutation): void {
    const batch = this.batches.at(-1);
    if (batch?.author === author && batch.mutations.length < MAX_MUTATIONS_PER_PUSH) {
      batch.mutations.push(mutation);
    } else {
      this.batches.push({ author, mutations: [mutation] });
    }
  }

  /** Returns the file's reference. An author uploads each distinct file once. */
  addFile(author: ApiSession, filePath: string): string {
    const key = `${author.user.id} ${filePath}`;
    let fileRef = this.fileRefsByKey.get(key);
    if (!fileRef) {
      fileRef = randomUUID();
      this.fileRefsByKey.set(key, fileRef);
      this.uploads.push({ author, fileRef, filePath });
    }
    return fileRef;
  }

  /** Sends everything in order, and rejects with the server's error at the first refusal. */
  async flush(): Promise<void> {
    for (const { author, fileRef, filePath } of this.uploads.splice(0)) {
      await author.uploadFile(this.companyId, fileRef, filePath);
    }
    for (const { author, mutations } of this.batches.splice(0)) {
      await author.pushMutations({ companyId: this.companyId, mutations });
    }
  }
}
