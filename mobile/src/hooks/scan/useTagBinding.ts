import { useRef } from 'react';

import type { TargetType } from '@/api/types';
import type { MutationInput } from '@/sync/enqueue';

import { useConfirmRebind } from './useConfirmRebind';
import { useFindTagOwner } from './useFindTagOwner';
import { useReadTag } from './useReadTag';

export interface TagBinding {
  /** Asks for a scan. Resolves with null when the user cancels, or leaves the tag with its owner. */
  chooseTag(): Promise<string | null>;
  /** The mutations that change the record's stored tag to `tagUid`. */
  listMutations(tagUid: string | null): MutationInput[];
}

/** The tag of a record in a form, which is bound only when the form is saved. */
export function useTagBinding(
  targetType: TargetType,
  recordId: string,
  storedTagUid: string | null,
): TagBinding {
  const readTag = useReadTag();
  const findTagOwner = useFindTagOwner();
  const confirmRebind = useConfirmRebind();
  const confirmedTagUidRef = useRef<string | null>(null);

  async function chooseTag() {
    const tagUid = await readTag();
    const owner = tagUid && findTagOwner(tagUid);
    if (!owner || owner.record.id === recordId) return tagUid;
    if (!(await confirmRebind(owner))) return null;
    confirmedTagUidRef.current = tagUid;
    return tagUid;
  }

  function listMutations(tagUid: string | null): MutationInput[] {
    if (tagUid === storedTagUid) return [];
    if (tagUid) {
      const rebind = tagUid === confirmedTagUidRef.current;
      return [{ type: 'tag.bind', recordId, payload: { targetType, tagUid, rebind } }];
    }
    return storedTagUid
      ? [{ type: 'tag.unbind', recordId, payload: { targetType, tagUid: storedTagUid } }]
      : [];
  }

  return { chooseTag, listMutations };
}
