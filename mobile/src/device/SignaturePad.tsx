import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { colors } from '@/constants/tokens';

import { getBase64Payload } from './dataUri';
import { withTimeout } from './timers';
import type { SignaturePadProps } from './types';

const READ_TIMEOUT_MS = 5000;

/** Leaves only the canvas. It is a constant because a new value reloads the page and erases it. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: 0; box-shadow: none; background: transparent;
  }
  .m-signature-pad--body { top: 0; bottom: 0; }
  .m-signature-pad--footer, img { display: none; }
`;

export function SignaturePad({ ref, accessibilityLabel, onSignedChange }: SignaturePadProps) {
  const canvasRef = useRef<SignatureViewRef>(null);
  const isSignedRef = useRef(false);
  const pendingReadsRef = useRef<((pngBase64: string | null) => void)[]>([]);

  function setSigned(isSigned: boolean): void {
    isSignedRef.current = isSigned;
    onSignedChange(isSigned);
  }

  function resolvePendingReads(pngBase64: string | null): void {
    pendingReadsRef.current.splice(0).forEach((resolve) => resolve(pngBase64));
  }

  useImperativeHandle(ref, () => ({
    async readPngBase64() {
      // A page that has not loaded yet would never answer.
      if (!isSignedRef.current) return null;
      const read = new Promise<string | null>((resolve) => pendingReadsRef.current.push(resolve));
      canvasRef.current?.readSignature();
      return withTimeout(read, READ_TIMEOUT_MS, 'readPngBase64');
    },
    clear() {
      canvasRef.current?.clearSignature();
      setSigned(false);
    },
  }));

  return (
    <View style={StyleSheet.absoluteFill} accessibilityLabel={accessibilityLabel}>
      <SignatureCanvas
        ref={canvasRef}
        webStyle={PAGE_STYLE}
        webviewContainerStyle={styles.webView}
        penColor={colors.textPrimary}
        minWidth={1}
        maxWidth={3}
        trimWhitespace
        onEnd={() => setSigned(true)}
        // iOS can kill the WebView, which then reloads empty.
        onLoadEnd={() => setSigned(false)}
        onOK={(dataUri) => resolvePendingReads(getBase64Payload(dataUri))}
        onEmpty={() => {
          setSigned(false);
          resolvePendingReads(null);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
