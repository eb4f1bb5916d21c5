import { sumBy } from '../../../collections';
import {
  addAlternative,
  getSignedAmount,
  isTotalRow,
  type Bill,
  type Entry,
  type Line,
  type Page,
  type SummaryRow,
} from '../entries';
import { LABEL_REMNANT } from '../keywords/summaryKeywords';
import { matchesTotal } from '../numbers';
import { readSummaryRow } from '../readSummaryRow';
import { extractLetters } from '../text/compareText';
import { trimName } from '../text/trimName';
import { classifyRows, type PaperRow } from './classifyRows';
import type { RowContext } from './createRowEntry';
import { findItemSection, isDiscountRow, isTableRow } from './findItemSection';
import { createRowContext, readItemRows } from './readItemRows';

/** The most rows that a totals block prints above its first readable label. */
const MAX_UNLABELLED_ROW_COUNT = 8;
const MIN_TOTAL = 100;

function readSummaryRows(rows: readonly PaperRow[]): SummaryRow[] {
  return rows
    .filter(row => row.type === 'labelled' || row.type === 'priced')
    .flatMap(row => readSummaryRow(row.line) ?? []);
}

function resemblesLabel({ name }: Entry): boolean {
  return LABEL_REMNANT.test(extractLetters(name));
}

/** Returns the index of the first trailing entry that may be a row of the totals. */
function findTailIndex(
  entries: readonly Entry[],
  rows: readonly PaperRow[],
): number {
  const columnCounts = new Map(
    rows.map(row => [row.line, row.columns?.columnCount]),
  );
  const mayBeTotal = (entry: Entry, index: number): boolean => {
    const isSingleNumber = columnCounts.get(entry.line) === 1;
    if (entry.confidence === 'doubtful' || entry.name === '') {
      return isSingleNumber || entry.amount < MIN_TOTAL;
    }
    return (
      entry.confidence === 'unchecked' && index > 1 && resemblesLabel(entry)
    );
  };
  const minItemCount = entries[0]?.line.pageIndex === 0 ? 1 : 0;
  const minIndex = Math.max(
    minItemCount,
    entries.length - MAX_UNLABELLED_ROW_COUNT,
  );
  let tailIndex = entries.length;
  for (let index = entries.length - 1; index >= minIndex; index--) {
    if (entries[index].kind !== 'discount') {
      if (!mayBeTotal(entries[index], index)) {
        break;
      }
      tailIndex = index;
    }
  }
  return tailIndex;
}

/** Moves the entries from `index` on into the totals block. */
function moveToTotals(
  { entries, summaryRows }: Bill,
  index: number,
  total?: Entry,
): Bill {
  const tail = entries.slice(index);
  const tailRows = tail.map(({ line, name, amount, kind }): SummaryRow => ({
    line,
    name: trimName(name),
    amount,
    role: kind === 'discount' ? kind : 'unknown',
    ...(line === total?.line && { role: 'subtotal' }),
  }));
  const hiddenEntries = tail
    .filter(entry => !total && entry.kind === 'item')
    .map(entry =>
      addAlternative({ ...entry, kind: 'noise', alternatives: [] }, 'misread', {
        kind: 'item',
      }),
    );
  return {
    entries: entries.slice(0, index).concat(hiddenEntries),
    summaryRows: tailRows.concat(summaryRows),
  };
}

/**
 * Finds rows of the totals block whose labels are unreadable: trailing rows
 * with one number, preferably where the entries above sum to an amount below.
 */
function separateUnlabelledTotals(bill: Bill, rows: readonly PaperRow[]): Bill {
  const { entries } = bill;
  const totals = bill.summaryRows.filter(isTotalRow);
  const tailIndex = findTailIndex(entries, rows);
  for (let index = entries.length; index >= tailIndex; index--) {
    const sum = sumBy(entries.slice(0, index), getSignedAmount);
    const total = entries
      .slice(index)
      .find(
        entry => entry.kind !== 'discount' && matchesTotal(sum, entry.amount),
      );
    if (total || totals.some(row => matchesTotal(sum, row.amount))) {
      return moveToTotals(bill, index, total);
    }
  }
  const labelIndex = entries.findIndex(
    (entry, index) =>
      index >= tailIndex &&
      entry.kind !== 'discount' &&
      (entry.name === '' ||
        (entry.confidence === 'doubtful' && resemblesLabel(entry))),
  );
  return labelIndex === -1 ? bill : moveToTotals(bill, labelIndex);
}

function readPage(rows: readonly PaperRow[], context: RowContext): Page {
  const { startIndex, endIndex } = findItemSection(rows);
  const itemRows = rows.slice(startIndex, endIndex);
  const { entries, trailingName } = readItemRows(itemRows, context);
  const summaryRows = [
    ...readSummaryRows(rows.slice(0, startIndex)).filter(isTotalRow),
    ...readSummaryRows(rows.slice(endIndex)),
  ];
  return {
    ...separateUnlabelledTotals({ entries, summaryRows }, itemRows),
    trailingName: endIndex === rows.length ? trailingName : '',
  };
}

/** Reads the images of one till receipt or e-receipt. */
export function readPaperPages(pages: readonly Line[][]): Page[] {
  const rowsByPage = classifyRows(pages);
  const context = createRowContext(
    rowsByPage.flatMap(rows => {
      const { startIndex, endIndex } = findItemSection(rows);
      return rows.slice(startIndex, endIndex);
    }),
  );
  const isItemRow = (row: PaperRow): boolean =>
    context.isTable
      ? isTableRow(row)
      : row.type === 'priced' && !isDiscountRow(row);
  let hasReachedTotals = false;
  return rowsByPage.map(rows => {
    const page =
      hasReachedTotals && !rows.some(isItemRow)
        ? { entries: [], summaryRows: readSummaryRows(rows), trailingName: '' }
        : readPage(rows, context);
    hasReachedTotals ||= page.summaryRows.length > 0;
    return page;
  });
}
