import { useState } from 'react';

/** Returns null for blank text and NaN for text that is not a decimal number. */
function parseNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  // "1.000" is a thousand in Italian and one in English, so three decimals are refused.
  return /^-?\d+([.,]\d{0,2})?$/.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Binds a text input to a number, and keeps the typed text for as long as it means `value`. */
export function useNumberText(
  value: number | null,
  onChange: (value: number | null) => void,
): [text: string, setText: (text: string) => void] {
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(parseNumber(typedText) ?? NaN, value ?? NaN);
  const valueText = value === null || Number.isNaN(value) ? '' : String(value);
  return [
    isTypedTextCurrent ? typedText : valueText,
    (text) => {
      setTypedText(text);
      onChange(parseNumber(text));
    },
  ];
}
