import path from 'node:path';

import { i18n, resolveLanguage } from '@/i18n';

import { OUTPUT_DIRECTORY } from '../../services/paths';

const SCREEN_LANGUAGE = process.env.SCREEN_LANGUAGE ?? 'en';
const SCREEN_WIDTH = process.env.SCREEN_WIDTH ?? '390';
const SCREEN_TEXT_SCALE = process.env.SCREEN_TEXT_SCALE ?? '1';

const language = resolveLanguage([SCREEN_LANGUAGE]);
if (language !== SCREEN_LANGUAGE) {
  throw new Error(`SCREEN_LANGUAGE must be a language of the app, got "${SCREEN_LANGUAGE}"`);
}
if (!/^[3-6]\d\d$/.test(SCREEN_WIDTH)) {
  throw new Error(`SCREEN_WIDTH must be from 300 to 699, got "${SCREEN_WIDTH}"`);
}
if (!/^1(\.\d{1,2})?$/.test(SCREEN_TEXT_SCALE)) {
  throw new Error(`SCREEN_TEXT_SCALE must be from 1 to 1.99, got "${SCREEN_TEXT_SCALE}"`);
}

const width = Number(SCREEN_WIDTH);

export const VIEWPORT = { width, height: Math.round((width * 844) / 390) };
export const TEXT_SCALE = Number(SCREEN_TEXT_SCALE);
export const LOCALE = { en: 'en-GB', it: 'it-IT' }[language];
export const SCREENSHOT_DIRECTORY = path.join(
  OUTPUT_DIRECTORY,
  'screenshots',
  TEXT_SCALE === 1 ? `${language}-${width}` : `${language}-${width}-${TEXT_SCALE}x`,
);

/** Returns the app's text for `key`, such as `items:title`, in the language under test. */
export function t(key: string, values: Record<string, unknown> = {}): string {
  const options = { ...values, lng: language };
  if (!i18n.exists(key, options)) throw new Error(`No translation has the key "${key}"`);
  return i18n.t(key, { ...options, defaultValue: key });
}
