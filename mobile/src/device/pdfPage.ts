export const PAGE_MARGIN_MILLIMETERS = 14;

/** Android's WebView prints this from version 131. iOS has no page margin boxes. */
const PAGE_NUMBER_RULE = `@page {
  @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt sans-serif; }
}`;

/** Appends the A4 page rule and page numbers to `html`; a style element applies wherever it stands. */
export function appendPageRule(html: string): string {
  return `${html}<style>@page { size: A4; margin: ${PAGE_MARGIN_MILLIMETERS}mm; } ${PAGE_NUMBER_RULE}</style>`;
}
