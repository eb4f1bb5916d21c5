import { DISCOUNT_WORDS, VOID_WORDS } from '../keywords/receiptKeywords';
import { LABEL_REMNANT } from '../keywords/summaryKeywords';
import { extractLetters, getDisplayWidth } from '../text/compareText';
import { containsName, type PaperRow } from './classifyRows';
import { isTableRow } from './findItemSection';

// Widths are in Latin characters.
const MIN_NAME_COLUMN_WIDTH = 20;
const SYLLABLE_WIDTH = 2;

/** A leading mark or row number, or a trailing number. */
const SEPARATE_ROW = /^[^가-힣a-z\d()]|^\d+[ .*]|^0|(?:^| )[\d,.]+$|\d{6}/i;

function getNameWidth(row: PaperRow): number {
  return row.columns && isTableRow(row) && containsName(row.columns.label)
    ? getDisplayWidth(row.columns.label)
    : 0;
}

function mayContinueName({ type, line: { text } }: PaperRow): boolean {
  const letters = extractLetters(text);
  return (
    type === 'text' &&
    !SEPARATE_ROW.test(text) &&
    !VOID_WORDS.test(text) &&
    !DISCOUNT_WORDS.test(letters) &&
    !LABEL_REMNANT.test(letters)
  );
}

/**
 * Appends to a name that fills its column the short row below it, unless that
 * row is the name of the next numbers. For tables with one row an item.
 */
export function joinWrappedNames(rows: readonly PaperRow[]): PaperRow[] {
  const nameWidths = rows.map(getNameWidth);
  const fullWidth = nameWidths.reduce(
    (max, width) => Math.max(max, width - SYLLABLE_WIDTH),
    MIN_NAME_COLUMN_WIDTH,
  );
  const continuations = rows.map((row, index) => {
    const nextColumns = rows[index + 1]?.columns;
    const isContinuation =
      nameWidths[index - 1] >= fullWidth &&
      getDisplayWidth(row.line.text) < fullWidth &&
      mayContinueName(row) &&
      (!nextColumns || containsName(nextColumns.label));
    return isContinuation ? row.line.text : '';
  });
  return rows
    .map((row, index) =>
      row.columns && continuations[index + 1]
        ? {
            ...row,
            columns: {
              ...row.columns,
              label: row.columns.label + continuations[index + 1],
            },
          }
        : row,
    )
    .filter((_, index) => continuations[index] === '');
}
