import path from 'node:path';

import { i18n, resolveLanguage } from '@/i18n';

import { OUTPUT_DIRECTORY } from '../../services/paths';

const SCREEN_LANGUAGE = process.env.SCREEN_LANGUAGE ?? 'en';
const SCREEN_WIDTH = process.env.SCREEN_WIDTH ?? '390';

const language = resolveLanguage([SCREEN_LANGUAGE]);
if (language !== SCREEN_LANGUAGE) {
  throw new Error(`SCREEN_LANGUAGE must be a language of the app, got "${SCREEN_LANGUAGE}"`);
}
if (!/^[3-6]\d\d$/.test(SCREEN_WIDTH)) {
  throw new Error(`SCREEN_WIDTH must be from 300 to 699, got "${SCREEN_WIDTH}"`);
}

const width = Number(SCREEN_WIDTH);

export const VIEWPORT = { width, height: Math.round((width * 844) / 390) };
export const LOCALE = { en: 'en-GB', it: 'it-IT' }[language];
export const SCREENSHOT_DIRECTORY = path.join(
  OUTPUT_DIRECTORY,
  'screenshots',
  `${language}-${width}`,
);

/** Returns the app's text for `key`, such as `items:title`, in the language under test. */
export function t(key: string, values: Record<string, unknown> = {}): string {
  const options = { ...values, lng: language };
  if (!i18n.exists(key, options)) throw new Error(`No translation has the key "${key}"`);
  return i18n.t(key, { ...options, defaultValue: key });
}
