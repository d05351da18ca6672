import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '@/constants/tokens';
import { resources } from '@/i18n';

import { findLayoutFaults, type LayoutFault } from './layoutFaults';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Rules about the browser's page and keyboard, which the phone app does not have. */
const BROWSER_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
];

const TRANSLATIONS_JSON = JSON.stringify(resources);

/** What users typed may be of any length, so only the app's own words must always fit. */
function isAllowedShortening({ rule, text }: LayoutFault): boolean {
  if (rule === 'text-truncated') return !TRANSLATIONS_JSON.includes(JSON.stringify(text));
  return rule === 'word-broken' && !TRANSLATIONS_JSON.includes(text);
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .exclude('.system-bars')
    // The sign-in code's input is transparent, over cells that draw its digits.
    .exclude('[autocomplete="one-time-code"]')
    // The preview has no frames, so the results need no second page to be merged in.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Checks roles, labels, states, contrast, target sizes and text fit. Each entry is `rule: subject`. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const layoutFaults = await page.evaluate(findLayoutFaults, sizes.target);
  return [
    ...layoutFaults
      .filter((fault) => !isAllowedShortening(fault))
      .map(({ rule, text }) => `${rule}: ${text}`),
    ...(await listAxeViolations(page)),
  ];
}
