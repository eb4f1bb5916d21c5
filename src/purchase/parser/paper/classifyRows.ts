import type { Line, SummaryRole } from '../entries';
import {
  ADDRESS,
  ATTRIBUTE_LABEL,
  COLUMN_TITLES,
  DETAIL_LABEL,
  DETAIL_WORDS,
  METADATA,
  USUAL_COLUMN_HEADER,
} from '../keywords/receiptKeywords';
import { classifyLabel, findLabel } from '../readSummaryRow';
import {
  calculateSimilarity,
  extractLetters,
  removeSpaces,
} from '../text/compareText';
import { readColumns, type Columns } from './readColumns';

const MAX_SPLIT_LINE_COUNT = 3;
const MIN_HEADER_SIMILARITY = 0.5;
/** The code of a weighed item, printed in groups of five digits. */
const SCALE_CODE = /\d{5} \d{5} \d{5}/;

/**
 * - `priced`: ends in an amount, with or without a name.
 * - `labelled`: has a summary or discount label, with or without an amount.
 * - `text`: may be the name of the numbers below it.
 * - `code`: a barcode, a trace number, a weight or a rule.
 */
type RowType =
  'columnHeader' | 'metadata' | 'priced' | 'labelled' | 'text' | 'code';

export interface PaperRow {
  line: Line;
  type: RowType;
  role: SummaryRole;
  columns: Columns | null;
}

type UnclassifiedRow = Pick<PaperRow, 'line' | 'columns'>;

/** False for codes, weights and marks. */
export function containsName(text: string): boolean {
  const remainder = text
    .replace(/[A-Za-z]{0,3}\d{6,}(?: [개과면](?= |$))?/g, '')
    .replace(DETAIL_WORDS, '');
  return (
    /[가-힣\u4e00-\u9fff]|[a-z][a-z&'.-]*[a-z]/i.test(remainder) ||
    /^[A-Z]$/.test(text)
  );
}

export function hasConfirmedProduct({ columns }: UnclassifiedRow): boolean {
  return columns?.confidence === 'confirmed' && columns.columnCount >= 3;
}

export function isMetadata(text: string): boolean {
  return METADATA.test(removeSpaces(text)) || ADDRESS.test(text);
}

export function isColumnHeader(text: string): boolean {
  if (/\d{3}/.test(text)) {
    return false;
  }
  const letters = extractLetters(text);
  const titles = letters.match(COLUMN_TITLES) ?? [];
  if (titles.length === 0 || /합계|총/.test(letters)) {
    return false;
  }
  const hasReadableTitles =
    titles.length >= 2 &&
    titles.join('').length * 2 >= letters.length &&
    /품명|단가|수량금액|qty|price/.test(letters);
  return (
    hasReadableTitles ||
    calculateSimilarity(letters, USUAL_COLUMN_HEADER) > MIN_HEADER_SIMILARITY
  );
}

/** Distinguishes a nameless row of prices from a row of code digits. */
function containsPrice({
  columnCount,
  amountToken,
  amount,
  label,
}: Columns): boolean {
  if (amountToken.format === 'grouped' || amountToken.isNegative) {
    return true;
  }
  const isRoundAmount = amount > 0 && amount < 100_000 && amount % 10 === 0;
  return isRoundAmount && (columnCount > 1 || !/(?:^|\D)\d{5}$/.test(label));
}

function describesItemAbove({ line, columns }: UnclassifiedRow): boolean {
  return DETAIL_LABEL.test(extractLetters(line.text))
    ? (columns?.columnCount ?? 1) === 1
    : !columns && ATTRIBUTE_LABEL.test(line.text);
}

function classifyRow(row: UnclassifiedRow): PaperRow {
  const { line, columns } = row;
  const createRow = (
    type: RowType,
    role: SummaryRole = 'unknown',
  ): PaperRow => ({
    line,
    columns,
    type,
    role,
  });
  if (hasConfirmedProduct(row)) {
    return createRow('priced');
  }
  if (isColumnHeader(line.text)) {
    return createRow('columnHeader');
  }
  if (describesItemAbove(row)) {
    return createRow('code');
  }
  const role = classifyLabel(findLabel(line.text));
  if (role !== 'unknown') {
    return createRow('labelled', role);
  }
  const isAmountCertain =
    columns?.amountToken.format === 'grouped' && columns.columnCount > 1;
  const isNegative =
    columns?.amountToken.isNegative && / -[\d,.]+원?$/.test(line.text);
  if (!isAmountCertain && !isNegative && isMetadata(line.text)) {
    return createRow('metadata');
  }
  if (
    !containsName(columns?.label ?? line.text) ||
    SCALE_CODE.test(line.text)
  ) {
    return createRow(columns && containsPrice(columns) ? 'priced' : 'code');
  }
  const hasAmount =
    columns &&
    (columns.amount >= 10 || (columns.amount === 0 && columns.columnCount > 1));
  return createRow(hasAmount ? 'priced' : 'text');
}

function readRow(line: Line, hasUnitPrices = false): UnclassifiedRow {
  return { line, columns: readColumns(line.text, hasUnitPrices) };
}

/** Returns `rows[index]` joined with the number-only rows that complete it. */
function joinSplitRow(
  rows: readonly UnclassifiedRow[],
  index: number,
): { row: UnclassifiedRow; rowCount: number } {
  const first = rows[index];
  let { text } = first.line;
  const nextRows = hasConfirmedProduct(first)
    ? []
    : rows.slice(index + 1, index + MAX_SPLIT_LINE_COUNT);
  for (let offset = 0; offset < nextRows.length; offset++) {
    const next = nextRows[offset];
    if (
      !/^[-\d,. *#₩원T]+$/.test(next.line.text) ||
      hasConfirmedProduct(next)
    ) {
      break;
    }
    text += ` ${next.line.text}`;
    const row = readRow({ ...first.line, text });
    const isComplete = first.columns
      ? hasConfirmedProduct(row)
      : next.columns?.label === '' && classifyLabel(text) !== 'unknown';
    if (isComplete) {
      return { row, rowCount: offset + 2 };
    }
  }
  return { row: first, rowCount: 1 };
}

function classifyPage(lines: readonly Line[]): PaperRow[] {
  const splitRows = lines.map(line => readRow(line));
  const rows: PaperRow[] = [];
  for (let index = 0; index < splitRows.length;) {
    const { row, rowCount } = joinSplitRow(splitRows, index);
    rows.push(classifyRow(row));
    index += rowCount;
  }
  // A name can contain a word of the header, as in `교환용 필터`.
  return rows.map((row, index) => {
    const next = rows[index + 1];
    const isName =
      row.type === 'metadata' &&
      rows[index - 1]?.type !== 'text' &&
      next?.type === 'priced' &&
      !containsName(next.line.text) &&
      !/\d[-.:/]\d\d|http/.test(row.line.text);
    return isName ? { ...row, type: 'text' } : row;
  });
}

/** Classifies every page's rows. All pages share one table layout. */
export function classifyRows(pages: readonly Line[][]): PaperRow[][] {
  const rowsByPage = pages.map(classifyPage);
  const tableRows = rowsByPage
    .flat()
    .filter(row => row.type === 'priced' && row.columns?.columnCount !== 1);
  const uncheckedRows = tableRows.filter(
    row => row.columns?.confidence === 'unchecked',
  );
  const hasUnitPrices = uncheckedRows.length * 2 < tableRows.length;
  return rowsByPage.map(rows =>
    rows.map(row => {
      const tableRow =
        hasUnitPrices &&
        row.columns &&
        (row.type === 'priced' || row.type === 'text') &&
        !hasConfirmedProduct(row)
          ? classifyRow(readRow(row.line, true))
          : row;
      // Keeps a name that `classifyPage` distinguished from metadata.
      return tableRow.type === 'metadata' ? row : tableRow;
    }),
  );
}
