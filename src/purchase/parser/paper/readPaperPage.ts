import {
  getSignedAmount,
  isTotalRow,
  type Bill,
  type Entry,
  type Line,
  type Page,
  type SummaryRow,
} from '../entries';
import { matchesTotal, sumBy } from '../numbers';
import { readSummaryRow } from '../readSummaryRow';
import { extractLetters } from '../text/compareText';
import { classifyRows, type PaperRow } from './classifyRows';
import { findItemSection } from './findItemSection';
import { readItemRows } from './readItemRows';

/** The most rows that a totals block prints above its first readable label. */
const MAX_UNLABELLED_ROW_COUNT = 8;

function readSummaryRows(rows: readonly PaperRow[]): SummaryRow[] {
  return rows
    .filter(row => row.type === 'labelled' || row.type === 'priced')
    .flatMap(row => readSummaryRow(row.line) ?? []);
}

function mayBeTotal({ name, confidence }: Entry): boolean {
  return (
    confidence === 'doubtful' || /^$|^[합총]|[계액]$/.test(extractLetters(name))
  );
}

/**
 * Finds a totals block whose labels are unreadable: trailing rows with one
 * number each, where the entries above them sum to one of the amounts below.
 */
function separateUnlabelledTotals(bill: Bill, rows: readonly PaperRow[]): Bill {
  const { entries, summaryRows } = bill;
  const singleNumberLines = new Set(
    rows.filter(row => row.columns?.columnCount === 1).map(row => row.line),
  );
  const totals = summaryRows.filter(isTotalRow);
  const minCount = Math.max(1, entries.length - MAX_UNLABELLED_ROW_COUNT);
  for (let count = entries.length; count >= minCount; count--) {
    const items = entries.slice(0, count);
    const tail = entries.slice(count);
    if (
      tail.some(entry => entry.confidence === 'confirmed' || !mayBeTotal(entry))
    ) {
      break;
    }
    const sum = sumBy(items, getSignedAmount);
    const total = tail.find(
      entry =>
        singleNumberLines.has(entry.line) && matchesTotal(sum, entry.amount),
    );
    const isLabelled = totals.some(row => matchesTotal(sum, row.amount));
    if (isLabelled || (total && (count > 1 || totals.length === 0))) {
      const tailRows = tail.flatMap(entry => readSummaryRow(entry.line) ?? []);
      return {
        entries: items,
        summaryRows: tailRows
          .map((row): SummaryRow =>
            row.line === total?.line ? { ...row, role: 'subtotal' } : row,
          )
          .concat(summaryRows),
      };
    }
  }
  return bill;
}

/** Reads one image of a till receipt or an e-receipt. */
export function readPaperPage(lines: readonly Line[]): Page {
  const rows = classifyRows(lines);
  const { startIndex, endIndex } = findItemSection(rows);
  const itemRows = rows.slice(startIndex, endIndex);
  const { entries, trailingName } = readItemRows(itemRows);
  const summaryRows = [
    ...readSummaryRows(rows.slice(0, startIndex)).filter(isTotalRow),
    ...readSummaryRows(rows.slice(endIndex)),
  ];
  return {
    ...separateUnlabelledTotals({ entries, summaryRows }, itemRows),
    trailingName: endIndex === rows.length ? trailingName : '',
  };
}
