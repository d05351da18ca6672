import type { Page } from '@playwright/test';

import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALE_OVERRIDES,
  MAX_SEARCH_FONT_SCALE,
  typeScale,
} from '@/constants/tokens';

/**
 * Stands in for the phone's text size setting, which a browser lacks. Icons keep their size.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function installTextScale(page: Page, textScale: number): Promise<void> {
  if (textScale === 1) return;
  const scale = Math.min(textScale, MAX_FONT_SCALE);
  const searchScale = Math.min(textScale, MAX_SEARCH_FONT_SCALE);
  const overrideRules = Object.entries(MAX_FONT_SCALE_OVERRIDES).map(
    ([size, maxScale]) => `.text-${size} { zoom: ${Math.min(textScale, maxScale)} !important; }`,
  );
  // An outermost Text has dir="auto", and an icon is a Text that is hidden from screen readers.
  const css = `
    [dir='auto']:not(input, textarea, [aria-hidden='true']) { zoom: ${scale}; }
    input, textarea { font-size: ${typeScale.body.fontSize * scale}px !important; }
    [role='searchbox'] { font-size: ${typeScale.body.fontSize * searchScale}px !important; }
    ${overrideRules.join('\n')}`;

  await page.addInitScript((rules) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(rules);
    document.adoptedStyleSheets.push(styleSheet);
  }, css);
}
