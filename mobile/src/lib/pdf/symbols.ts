import { BRAND_MARK } from '@/constants/brandMark';

import { html, type Html } from './html';

function renderSymbol(paths: readonly string[]): Html {
  return html`<svg class="symbol" viewBox="0 0 48 48" aria-hidden="true">
    ${paths.map((path) => html`<path d="${path}" />`)}
  </svg>`;
}

const CIRCLE_PATH = 'M24 4a20 20 0 1 0 0 40a20 20 0 1 0 0-40';

export const BRAND_SYMBOL = renderSymbol([BRAND_MARK.bodyPath, BRAND_MARK.checkPath]);

/** A verdict must also be clear on a black-and-white copy. */
export const TONE_SYMBOLS = {
  success: renderSymbol([CIRCLE_PATH, 'M15 24.5l6.5 6.5L33 18']),
  danger: renderSymbol([CIRCLE_PATH, 'M10 10l28 28']),
};
