import {
  getSignedAmount,
  isTotalRow,
  type Bill,
  type SummaryRow,
} from '../entries';
import { calculateMedian, sumBy } from '../numbers';
import { isDeduction, sumAmounts } from './printedTotals';

/** A total below this share of the items has lost digits. */
const MIN_TOTAL_RATIO = 0.2;

/**
 * Returns the lowest plausible total. It uses the median item, so that one
 * misread item cannot discredit a correct total.
 */
export function calculateMinTotal({ entries, summaryRows }: Bill): number {
  const amounts = entries.map(getSignedAmount);
  const itemAmounts = amounts.filter(amount => amount > 0);
  if (itemAmounts.length < 2) {
    return 0;
  }
  const estimatedTotal =
    calculateMedian(itemAmounts) * itemAmounts.length +
    sumBy(amounts, amount => Math.min(0, amount)) -
    sumAmounts(summaryRows.filter(isDeduction));
  return MIN_TOTAL_RATIO * estimatedTotal;
}

/**
 * Drops the rows whose label says total but whose amount is not one: a total
 * that lost digits, and a card slip's sale amount, which excludes the VAT.
 */
export function removeFalseTotals(bill: Bill): SummaryRow[] {
  const { entries, summaryRows } = bill;
  const minTotal = calculateMinTotal(bill);
  const sum = sumBy(entries, getSignedAmount);
  const knownAmounts = new Set([sum, ...summaryRows.map(row => row.amount)]);
  return summaryRows.filter((row, index) => {
    const next = summaryRows[index + 1];
    const excludesVat =
      next?.role === 'vat' &&
      row.amount !== sum &&
      knownAmounts.has(row.amount + next.amount);
    return !isTotalRow(row) || (row.amount >= minTotal && !excludesVat);
  });
}
