import { useImperativeHandle, useRef } from 'react';
import { Pressable } from 'react-native';

import type { SignaturePadProps } from '@/device/types';

import { SAMPLE_PNG_BASE64 } from './sampleFiles';

/** A press on the pad draws a signature. */
export function FakeSignaturePad({ ref, accessibilityLabel, onSignedChange }: SignaturePadProps) {
  const isSignedRef = useRef(false);

  function setSigned(isSigned: boolean): void {
    isSignedRef.current = isSigned;
    onSignedChange(isSigned);
  }

  useImperativeHandle(ref, () => ({
    readPngBase64: async () => (isSignedRef.current ? SAMPLE_PNG_BASE64 : null),
    clear: () => setSigned(false),
  }));

  return (
    <Pressable
      testID="signature-pad"
      accessibilityLabel={accessibilityLabel}
      onPress={() => setSigned(true)}
    />
  );
}
