import type { CompanySnapshot, Language } from '@/api/types';

import { html, type Html, type HtmlValue } from './html';
import { PDF_STYLES } from './styles';
import { BRAND_SYMBOL, TONE_SYMBOLS } from './symbols';

interface PdfPage {
  language: Language;
  title: string;
  subtitle: string;
  company: Pick<CompanySnapshot, 'name' | 'address'>;
  /** Identifies the document, and is repeated with `title` and `subtitle` at the top of each page. */
  reference: string;
  body: HtmlValue;
}

/** Returns the HTML for `PdfPrinter`. A table's head is the one element that print engines repeat. */
export function renderPdfPage({ language, title, subtitle, company, reference, body }: PdfPage) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${{ markup: `<style>${PDF_STYLES}</style>` }}
      </head>
      <body>
        <table class="page">
          <thead>
            <tr>
              <td>
                <div class="running">
                  <b>${BRAND_SYMBOL} Holdfast</b>
                  <span class="subject">${title} · ${subtitle}</span>
                  <span>${reference}</span>
                </div>
              </td>
            </tr>
          </thead>
          <tbody>
            <tr>
              <td>
                <div class="masthead">
                  <div>
                    <h1>${title}</h1>
                    <p class="subtitle">${subtitle}</p>
                  </div>
                  <div class="company">
                    <b>${company.name}</b>
                    <p class="secondary note">${company.address}</p>
                  </div>
                </div>
                ${body}
              </td>
            </tr>
          </tbody>
        </table>
      </body>
    </html>`.markup;
}

export interface PdfFact {
  label: string;
  value: string | null | undefined;
  /** Takes a whole row, for a long text. */
  isWide?: boolean;
}

/** A longer value takes two columns. */
const MAX_SINGLE_COLUMN_LENGTH = 44;

function getFactClassName({ value, isWide }: PdfFact): string {
  if (isWide) return 'wide';
  return (value?.length ?? 0) > MAX_SINGLE_COLUMN_LENGTH ? 'double' : '';
}

/** Labelled values in four columns, the wide ones last. A fact without a value is left out. */
export function renderFacts(facts: readonly PdfFact[]): Html {
  const sortedFacts = [
    ...facts.filter(({ isWide }) => !isWide),
    ...facts.filter(({ isWide }) => isWide),
  ];
  const cells = sortedFacts.map(
    (fact) =>
      !!fact.value &&
      html`<div class="${getFactClassName(fact)}">
        <p class="label">${fact.label}</p>
        <p class="note">${fact.value}</p>
      </div>`,
  );
  return html`<div class="facts">${cells}</div>`;
}

interface PdfTable {
  /** Columns without `widthPercent` share the remaining width. */
  columns: readonly { label: string; widthPercent?: number }[];
  rows: readonly { cells: readonly HtmlValue[]; isFailed?: boolean }[];
}

export function renderTable({ columns, rows }: PdfTable): Html {
  const headings = columns.map(
    ({ label, widthPercent }) =>
      html`<th style="${!!widthPercent && `width: ${widthPercent}%`}">${label}</th>`,
  );
  const bodyRows = rows.map(
    ({ cells, isFailed }) =>
      html`<tr class="${isFailed && 'failed'}">
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table class="grid">
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

interface PdfSignature {
  statement: string;
  name: string;
  /** Lines under the name, such as a qualification. */
  details: readonly (string | null | undefined)[];
  imageDataUri: string;
  /** Under the signature line. */
  caption: string;
}

export function renderSignature(signature: PdfSignature): Html {
  const details = signature.details.map((detail) => !!detail && html`<p>${detail}</p>`);
  return html`<div class="signature">
    <div>
      <p class="secondary">${signature.statement}</p>
      <h3>${signature.name}</h3>
      ${details}
    </div>
    <figure>
      <img src="${signature.imageDataUri}" alt="" />
      <figcaption class="secondary">${signature.caption}</figcaption>
    </figure>
  </div>`;
}

interface PdfBanner {
  tone: 'success' | 'danger';
  title: string;
  message: string;
  /** Shown at the right. One without a value is left out. */
  figures: readonly PdfFact[];
}

export function renderBanner({ tone, title, message, figures }: PdfBanner): Html {
  const asides = figures.map(
    ({ label, value }) =>
      !!value &&
      html`<div class="aside">
        <p class="label">${label}</p>
        <b>${value}</b>
      </div>`,
  );
  return html`<div class="banner ${tone}">
    ${TONE_SYMBOLS[tone]}
    <div>
      <strong>${title}</strong>
      <p>${message}</p>
    </div>
    ${asides}
  </div>`;
}
