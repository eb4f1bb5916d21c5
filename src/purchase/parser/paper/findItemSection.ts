import { sumBy } from '../../../collections';
import {
  GENERIC_DISCOUNT,
  PAYMENT_DEDUCTION,
  PAYMENT_DISCOUNT,
  RECEIPT_DISCOUNT,
} from '../keywords/summaryKeywords';
import { normalizeLabel } from '../readSummaryRow';
import { hasConfirmedProduct, type PaperRow } from './classifyRows';

/** The totals block repeats the items' tax and discount marks in brackets. */
const LEGEND_MARK = /^\([*#x]?\)/;

interface ItemSection {
  startIndex: number;
  /** Exclusive. The totals block starts here. */
  endIndex: number;
}

/** True for a row with a quantity or a unit price beside its amount. */
export function isTableRow({ type, columns }: PaperRow): boolean {
  if (type !== 'priced' || !columns || columns.columnCount === 1) {
    return false;
  }
  const hasUnrelatedAmounts = columns.columnCount === 2 && columns.alternative;
  return (
    columns.confidence === 'confirmed' ||
    (columns.amountToken.format === 'grouped' && !hasUnrelatedAmounts)
  );
}

export function isDiscountRow({
  type,
  role,
  columns,
  line,
}: PaperRow): boolean {
  if (role === 'discount' || !columns?.amountToken.isNegative) {
    return role === 'discount';
  }
  return role === 'points' || role === 'tender' || role === 'other'
    ? !PAYMENT_DEDUCTION.test(normalizeLabel(line.text))
    : type === 'priced';
}

function isTotalsRow(row: PaperRow): boolean {
  return (
    row.type === 'labelled' &&
    !isDiscountRow(row) &&
    // A lone tax mark is not a row of the totals block.
    (row.role !== 'taxBase' || row.line.text.length > 4)
  );
}

function isLegendRow({ line, columns }: PaperRow): boolean {
  return columns?.columnCount === 1 && LEGEND_MARK.test(line.text);
}

/** False for a department's subtotal, which more items follow. */
function startsTotals(rows: readonly PaperRow[], index: number): boolean {
  const row = rows[index];
  const next = rows
    .slice(index + 1, index + 3)
    .find(({ type }) => type !== 'text');
  const precedesItem =
    next?.type === 'priced' && next.columns?.columnCount !== 1;
  return isTotalsRow(row) && !(precedesItem && /소 ?계/.test(row.line.text));
}

/** Returns the first and last row that certainly belong to the item table. */
function findAnchorIndexes(rows: readonly PaperRow[]): [number, number] {
  let firstIndex = rows.findIndex(isTableRow);
  if (firstIndex === -1) {
    firstIndex = rows.findIndex(
      row =>
        row.columns !== null &&
        (row.type === 'labelled' ||
          (row.type === 'priced' &&
            row.columns.amountToken.format === 'grouped')),
    );
  }
  if (firstIndex === -1) {
    firstIndex = Math.max(
      0,
      rows.findIndex(row => row.type === 'priced'),
    );
  }
  // Confirmed rows continue the table after an intermediate subtotal.
  const lastIndex = rows.map(hasConfirmedProduct).lastIndexOf(true);
  return [firstIndex, Math.max(firstIndex, lastIndex)];
}

function findStartIndex(
  rows: readonly PaperRow[],
  anchorIndex: number,
): number {
  const headerRows = rows.slice(0, anchorIndex);
  const types = headerRows.map(row =>
    isTotalsRow(row) ? 'metadata' : row.type,
  );
  const headerIndex = types.lastIndexOf('columnHeader');
  return (headerIndex === -1 ? types.lastIndexOf('metadata') : headerIndex) + 1;
}

/** Decides whether a discount row below the last item belongs to the totals. */
function createSummaryDiscountTest(
  itemRows: readonly PaperRow[],
  totalsRows: readonly PaperRow[],
): (row: PaperRow) => boolean {
  const hasSubtotal = totalsRows.some(row => row.role === 'subtotal');
  const isGenericLabelPerItem = itemRows.some(
    row =>
      row.role === 'discount' &&
      GENERIC_DISCOUNT.test(normalizeLabel(row.line.text)),
  );
  const itemDiscountSum = sumBy(
    itemRows.filter(isDiscountRow),
    row => row.columns?.amount ?? 0,
  );
  return ({ line, columns }) => {
    const label = normalizeLabel(line.text);
    if (GENERIC_DISCOUNT.test(label)) {
      return (
        !isGenericLabelPerItem &&
        (totalsRows.length > 0 || columns?.amount === itemDiscountSum)
      );
    }
    return (
      RECEIPT_DISCOUNT.test(label) ||
      (PAYMENT_DISCOUNT.test(label) &&
        !hasSubtotal &&
        totalsRows[0]?.role === 'paid')
    );
  };
}

/** Locates the rows between the header and the totals. Either may be cropped. */
export function findItemSection(rows: readonly PaperRow[]): ItemSection {
  const [firstAnchorIndex, lastAnchorIndex] = findAnchorIndexes(rows);
  const startIndex = findStartIndex(rows, firstAnchorIndex);
  const hasUnitPrices = rows.some(hasConfirmedProduct);
  let totalsIndex = lastAnchorIndex;
  while (
    totalsIndex < rows.length &&
    !startsTotals(rows, totalsIndex) &&
    !(hasUnitPrices && isLegendRow(rows[totalsIndex]))
  ) {
    totalsIndex++;
  }
  let discountIndex = totalsIndex;
  while (
    discountIndex > startIndex &&
    (isDiscountRow(rows[discountIndex - 1]) ||
      rows[discountIndex - 1].type !== 'priced')
  ) {
    discountIndex--;
  }
  const isSummaryDiscount = createSummaryDiscountTest(
    rows.slice(startIndex, discountIndex),
    rows.slice(totalsIndex),
  );
  const offset = rows
    .slice(discountIndex, totalsIndex)
    .findIndex(row => isDiscountRow(row) && isSummaryDiscount(row));
  return {
    startIndex,
    endIndex: offset === -1 ? totalsIndex : discountIndex + offset,
  };
}
