import type { ParsedRow, ParsedRowKind } from '../../types/receipt';
import { allocateDiscounts } from './allocateDiscounts';
import {
  compareLines,
  createEntry,
  isTotalRow,
  isUncertain,
  type Entry,
  type SummaryRow,
} from './entries';
import { FOOD_EXCEPTIONS, NON_FOOD } from './keywords/nonFoodKeywords';
import type { ReconciledBill } from './reconcile/reconcileBill';
import { removeSpaces } from './text/compareText';

function isNonFood(name: string): boolean {
  const compactName = removeSpaces(name);
  return NON_FOOD.test(compactName) && !FOOD_EXCEPTIONS.test(compactName);
}

function getRowKind({
  kind,
  name,
  amount,
  isFee,
}: Entry): ParsedRowKind | null {
  if (kind === 'item') {
    return isFee || isNonFood(name) ? 'nonFood' : 'food';
  }
  const isHidden =
    kind === 'noise' ||
    kind === 'void' ||
    (kind === 'discount' && amount === 0);
  return isHidden ? null : kind;
}

/** Returns the totals, VAT and discounts, without the card slip's repeats. */
function selectVisibleSummaryRows(bill: ReconciledBill): SummaryRow[] {
  const allocatedLines = new Set(bill.discountRows.map(row => row.line));
  const seenKeys = new Set(
    bill.discountRows.map(row => `${row.role}:${row.amount}`),
  );
  let hasTotal = false;
  let isFooter = false;
  const otherRows = bill.summaryRows.filter(row => {
    const key = `${row.role}:${row.amount}`;
    const isVisible =
      !seenKeys.has(key) &&
      !allocatedLines.has(row.line) &&
      (row.role === 'vat' ||
        (!isFooter && (isTotalRow(row) || row.role === 'discount')));
    seenKeys.add(key);
    hasTotal ||= isTotalRow(row);
    isFooter ||= row.role === 'paid' || (hasTotal && row.role === 'tender');
    return isVisible;
  });
  return bill.discountRows.concat(otherRows);
}

/** Returns the review table's rows in printed order. */
export function buildRows(bill: ReconciledBill): ParsedRow[] {
  const discounts = allocateDiscounts(bill);
  const summaryEntries = selectVisibleSummaryRows(bill).map(
    ({ line, name, amount, role }) => ({
      entry: createEntry({ line, name, amount }),
      kind: role === 'discount' ? ('discount' as const) : ('summary' as const),
    }),
  );
  return bill.entries
    .map(entry => ({ entry, kind: getRowKind(entry) }))
    .concat(summaryEntries)
    .sort((first, second) => compareLines(first.entry.line, second.entry.line))
    .flatMap(({ entry, kind }) => {
      const { line, name, amount, quantity } = entry;
      const discount = discounts.get(line);
      return kind === null
        ? []
        : {
            key: `${line.imageIndex}:${line.lineIndex}`,
            kind,
            name,
            amount,
            discount: discount?.amount ?? 0,
            quantity,
            isUncertain: isUncertain(entry) || (discount?.isUncertain ?? false),
          };
    });
}
