export interface SerialIdentity {
  manufacturer: string;
  model: string;
  serial: string;
}

/** Drops what uniqueness rules ignore: letter case and surrounding whitespace. */
export function normalizeText(text: string): string {
  return text.trim().toLowerCase();
}

/** Two items with the same key are the same physical item. */
export function getSerialKey({ manufacturer, model, serial }: SerialIdentity): string {
  return [manufacturer, model, serial].map(normalizeText).join('\u0000');
}

/** The form in which serials are searched and compared: labels print spaces that their codes omit. */
export function compactSerial(serial: string): string {
  return serial.replace(/\s/g, '').toLowerCase();
}
