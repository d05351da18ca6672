export const PAGE_MARGIN_MILLIMETERS = 14;

/** Appends the A4 page rule to `html`; a style element applies wherever it stands. */
export function appendPageRule(html: string): string {
  return `${html}<style>@page { size: A4; margin: ${PAGE_MARGIN_MILLIMETERS}mm; }</style>`;
}
