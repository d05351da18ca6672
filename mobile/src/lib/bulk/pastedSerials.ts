import { MAX_SERIAL_COUNT, type SerialListResult } from './serialList';

/** The ways to write "serial number" in the app's languages. */
const SERIAL_LABEL =
  '(?:serial(?:[ _]?(?:numbers?|no\\.?|nr\\.?|#)|s)?|s/n|sn|(?:n\\.?|n°|numer[oi])(?: di)? serie|seriale|matricol[ae])';
const HEADING_PATTERN = new RegExp(`^${SERIAL_LABEL}:?$`, 'i');
/** Without the colon, "SN" may be the start of the serial itself. */
const LABEL_PREFIX_PATTERN = new RegExp(`^(?:${SERIAL_LABEL}\\s*:|s/n\\s)\\s*`, 'i');
const LIST_MARKER_PATTERN = /^\s*(?:[•·◦▪]\s*|[-–—*]\s+|\d{1,4}[.)]\s+)/;
/** Also covers `="0012"` and `'0012`, by which spreadsheets keep leading zeros. */
const QUOTES_PATTERN = /^=?["'“‘]+|["'”’]+$/g;
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

function cleanCell(cell: string): string {
  return cell.trim().replace(QUOTES_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** `K-0098` and `M-0147` have the same shape. */
function haveSameShape(texts: readonly string[]): boolean {
  return new Set(texts.map((text) => text.replace(/\d/g, '0').replace(/[a-z]/gi, 'A'))).size === 1;
}

/** A space separates serials only between look-alikes, since a serial such as `16 C 2368951 124` has spaces. */
function splitAtSpaces(cell: string): string[] {
  const words = cell.split(' ');
  const isSerialLike = (word: string) => /\d/.test(word) && !/^\d{1,4}$/.test(word);
  return words.every(isSerialLike) && haveSameShape(words) ? words : [cell];
}

/** Undefined for rows of a spreadsheet in which no heading names the serial column. */
function selectSerialCells(lines: readonly string[]): string[] | undefined {
  const rows = lines.map((line) =>
    line
      .replace(LIST_MARKER_PATTERN, '')
      .split(/[\t,;|]/)
      .map(cleanCell),
  );
  const [firstRow = [], ...otherRows] = rows;
  const columnIndex = firstRow.findIndex((cell) => HEADING_PATTERN.test(cell));
  if (columnIndex >= 0 && firstRow.filter(Boolean).length > 1 && otherRows.length > 0)
    return otherRows.map((row) => row[columnIndex] ?? '');

  const cells = rows.flat().filter((cell) => cell && !HEADING_PATTERN.test(cell));
  const fullRows = rows.map((row) => row.filter(Boolean)).filter((row) => row.length > 1);
  const isTable = fullRows.length > 1 && !fullRows.some(haveSameShape);
  return isTable ? undefined : cells;
}

/** Reads serials that were copied from a spreadsheet, an email or a delivery note. Repeats are kept. */
export function parsePastedSerials(text: string): SerialListResult {
  const lines = text
    .replace(INVISIBLE_PATTERN, '')
    .split(/[\r\n\u2028\u2029]+/)
    .filter((line) => line.trim());
  // One line more than the limit may be a heading.
  if (lines.length > MAX_SERIAL_COUNT + 1) return { error: 'tooMany' };
  const cells = selectSerialCells(lines);
  if (!cells) return { error: 'severalColumns' };

  const serials = cells
    .map((cell) => cell.replace(LABEL_PREFIX_PATTERN, ''))
    .filter((cell) => /[\p{L}\d]/u.test(cell))
    .flatMap(splitAtSpaces);
  if (serials.length > MAX_SERIAL_COUNT) return { error: 'tooMany' };
  return serials.length > 0 ? { serials } : { error: 'empty' };
}
