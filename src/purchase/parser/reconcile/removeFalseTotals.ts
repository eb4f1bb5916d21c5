import { sumBy } from '../../../collections';
import {
  getSignedAmount,
  isTotalRow,
  type Bill,
  type SummaryRow,
} from '../entries';
import { calculateMedian } from '../numbers';
import { isDeduction, sumItemDiscounts } from './printedTotals';

/** A total below this share of the items has lost digits. */
const MIN_TOTAL_RATIO = 0.2;

/**
 * Returns the lowest plausible total. It uses the median item, so that one
 * misread item cannot discredit a correct total.
 */
export function calculateMinTotal(bill: Bill): number {
  const items = bill.entries.filter(entry => getSignedAmount(entry) > 0);
  if (items.length === 1 && items[0].confidence !== 'confirmed') {
    return 0;
  }
  // The totals block can repeat a deduction.
  const deductions = new Set([
    sumItemDiscounts(bill),
    ...bill.summaryRows.filter(isDeduction).map(row => row.amount),
  ]);
  const estimatedTotal =
    calculateMedian(items.map(item => item.amount)) * items.length -
    sumBy(Array.from(deductions), amount => amount);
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
