interface Size {
  width: number;
  height: number;
}

/** Scales `size` down, never up, until its longer side is at most `maxSidePixels`. */
export function fitWithin({ width, height }: Size, maxSidePixels: number): Size {
  const scale = Math.min(maxSidePixels / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}
