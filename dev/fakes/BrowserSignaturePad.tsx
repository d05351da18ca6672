import { type PointerEvent, useImperativeHandle, useRef } from 'react';

import { colors } from '@/constants/tokens';
import { getBase64Payload } from '@/device/dataUri';
import type { SignaturePadProps } from '@/device/types';

const PIXEL_RATIO = 2;

function drawToPointer({ currentTarget, nativeEvent }: PointerEvent<HTMLCanvasElement>): void {
  const context = currentTarget.getContext('2d');
  if (!context || !currentTarget.hasPointerCapture(nativeEvent.pointerId)) return;
  const x = nativeEvent.offsetX * PIXEL_RATIO;
  const y = nativeEvent.offsetY * PIXEL_RATIO;
  if (nativeEvent.type === 'pointerdown') context.moveTo(x, y);
  context.lineWidth = 2.5 * PIXEL_RATIO;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.strokeStyle = colors.textPrimary;
  context.lineTo(x, y);
  context.stroke();
}

export function BrowserSignaturePad(props: SignaturePadProps) {
  const { ref, accessibilityLabel, onSignedChange } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const isSignedRef = useRef(false);

  function setSigned(isSigned: boolean): void {
    isSignedRef.current = isSigned;
    onSignedChange(isSigned);
  }

  /** Assigning a canvas size also erases the drawing. */
  function resetCanvas(): void {
    const canvas = canvasRef.current;
    if (!canvas) return;
    canvas.width = canvas.clientWidth * PIXEL_RATIO;
    canvas.height = canvas.clientHeight * PIXEL_RATIO;
  }

  function beginStroke(event: PointerEvent<HTMLCanvasElement>): void {
    if (!isSignedRef.current) resetCanvas();
    event.currentTarget.setPointerCapture(event.pointerId);
    drawToPointer(event);
    setSigned(true);
  }

  useImperativeHandle(ref, () => ({
    readPngBase64: async () =>
      isSignedRef.current && canvasRef.current
        ? getBase64Payload(canvasRef.current.toDataURL())
        : null,
    clear() {
      resetCanvas();
      setSigned(false);
    },
  }));

  return (
    <canvas
      ref={canvasRef}
      data-testid="signature-pad"
      role="img"
      aria-label={accessibilityLabel}
      className="fake-signature-pad"
      onPointerDown={beginStroke}
      onPointerMove={drawToPointer}
    />
  );
}
