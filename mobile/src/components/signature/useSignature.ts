import { useRef, useState } from 'react';

import type { SignaturePadHandle } from '@/device/types';
import { useFiles } from '@/hooks/data';

export type Signature = ReturnType<typeof useSignature>;

/** The state of one `SignatureCard`. */
export function useSignature() {
  const { importFile } = useFiles();
  const padRef = useRef<SignaturePadHandle>(null);
  const [isSigned, setIsSigned] = useState(false);

  /** Stores the drawing and returns its fileRef, or null if the pad is empty. */
  async function storeSignature(): Promise<string | null> {
    const base64 = await padRef.current?.readPngBase64();
    return base64 ? (await importFile({ base64 }, { kind: 'image' })).fileRef : null;
  }

  return { padRef, isSigned, setIsSigned, storeSignature };
}
