import { sumAmounts, sumBy } from '../../../collections';
import {
  compareLines,
  getSignedAmount,
  type Bill,
  type SummaryRole,
  type SummaryRow,
} from '../entries';
import { matchesTotal, ROUNDING_UNIT } from '../numbers';
import {
  findCheckoutDiscount,
  isDeduction,
  isTendered,
  listPaidRows,
  selectRows,
  sumItemDiscounts,
} from './printedTotals';

/** Bounds the subsets of deductions to 2^7. */
const MAX_DEDUCTION_COUNT = 7;

/** One way in which the totals block can follow from the entries. */
export interface Settlement {
  /** The sum that the entries must have, before any rounding down. */
  expectedSum: number;
  /** The price of the purchase, including points and vouchers. */
  paidTotal: number;
  /** The discounts to allocate over all items. */
  discountRows: SummaryRow[];
}

/** Returns the sums that the entries can have when they agree with `subtotal`. */
function createSubtotalConverter(bill: Bill): (subtotal: number) => number[] {
  const itemDiscount = sumItemDiscounts(bill);
  const fee = sumBy(
    bill.entries.filter(entry => entry.isFee),
    getSignedAmount,
  );
  return subtotal =>
    Array.from(
      new Set([
        subtotal + fee,
        subtotal + fee - itemDiscount,
        subtotal,
        subtotal - itemDiscount,
      ]),
    );
}

function createPlainSettlement(amount: number): Settlement {
  return { expectedSum: amount, paidTotal: amount, discountRows: [] };
}

/** Returns every subset, smallest first. */
function listSubsets(rows: readonly SummaryRow[]): SummaryRow[][] {
  const subsets = rows.reduce<SummaryRow[][]>(
    (result, row) => result.concat(result.map(subset => [...subset, row])),
    [[]],
  );
  return subsets
    .map((subset, index) => ({ subset, index }))
    .sort(
      (first, second) =>
        first.subset.length - second.subset.length ||
        first.index - second.index,
    )
    .map(({ subset }) => subset);
}

/**
 * Lists the settlements in which a subset of the printed deductions leads to
 * the amount paid. The other deductions are repeats, or are inside the prices.
 */
export function listPaidSettlements(bill: Bill): Settlement[] {
  const deductions = bill.summaryRows
    .filter(isDeduction)
    .slice(0, MAX_DEDUCTION_COUNT);
  const subtotals = selectRows(bill, 'subtotal');
  const convertSubtotal = createSubtotalConverter(bill);
  const agreesWithSubtotal = ({
    expectedSum,
    discountRows,
  }: Settlement): boolean => {
    const earlierSubtotals = subtotals.filter(subtotal =>
      discountRows.some(row => compareLines(subtotal.line, row.line) < 0),
    );
    // A subtotal of list prices exceeds the entries by a deduction that they include.
    const includedAmounts = deductions
      .filter(row => !discountRows.includes(row))
      .map(row => row.amount)
      .concat(0);
    return (
      earlierSubtotals.length === 0 ||
      earlierSubtotals
        .flatMap(subtotal => convertSubtotal(subtotal.amount))
        .some(sum =>
          includedAmounts.some(amount =>
            matchesTotal(
              sum - amount - sumAmounts(discountRows),
              expectedSum - sumAmounts(discountRows),
            ),
          ),
        )
    );
  };
  const checkoutDiscount = findCheckoutDiscount(bill);
  const subsets = listSubsets(deductions).filter(
    subset => !checkoutDiscount || subset.includes(checkoutDiscount),
  );
  return listPaidRows(bill)
    .flatMap(paidRow =>
      subsets.map(subset => {
        const filterRows = (role: SummaryRole): SummaryRow[] =>
          subset.filter(row => row.role === role);
        const discountRows = filterRows('discount');
        const paidTotal =
          paidRow.amount +
          sumAmounts(filterRows('points')) -
          sumAmounts(filterRows('refund'));
        return {
          expectedSum: paidTotal + sumAmounts(discountRows),
          paidTotal,
          discountRows,
        };
      }),
    )
    .filter(agreesWithSubtotal);
}

/** Lists the settlement of an image that ends at a total before discounts or fees. */
export function listGrossSettlements(bill: Bill): Settlement[] {
  return listPaidRows(bill)
    .filter(row => row.role === 'subtotal' && !isTendered(bill, row.amount))
    .flatMap(row => createSubtotalConverter(bill)(row.amount))
    .map(createPlainSettlement);
}

/** Lists the settlements in which a discount total exceeds the item discounts. */
export function listRemainderSettlements(bill: Bill): Settlement[] {
  const itemDiscount = sumItemDiscounts(bill);
  return listPaidRows(bill).flatMap(paidRow =>
    selectRows(bill, 'discount')
      .filter(row => itemDiscount > 0 && row.amount > itemDiscount)
      .map(row => ({
        expectedSum: paidRow.amount + row.amount - itemDiscount,
        paidTotal: paidRow.amount,
        discountRows: [{ ...row, amount: row.amount - itemDiscount }],
      })),
  );
}

/** Lists the settlements that rely on a subtotal, without an amount paid. */
export function listSubtotalSettlements(bill: Bill): Settlement[] {
  const itemDiscount = sumItemDiscounts(bill);
  const convertSubtotal = createSubtotalConverter(bill);
  const hasPaidRow = listPaidRows(bill).some(row => row.role !== 'subtotal');
  return selectRows(bill, 'subtotal').flatMap(subtotal => {
    const discountRows = selectRows(bill, 'discount')
      .filter(
        row =>
          !hasPaidRow &&
          compareLines(row.line, subtotal.line) > 0 &&
          row.amount !== itemDiscount &&
          row.amount >= ROUNDING_UNIT &&
          row.amount <= subtotal.amount,
      )
      .slice(0, 1);
    return convertSubtotal(subtotal.amount).map(expectedSum => ({
      expectedSum,
      paidTotal: expectedSum - sumAmounts(discountRows),
      discountRows,
    }));
  });
}

/** Lists the settlements that rely on the tax rows or on a row without a label. */
export function listUnlabelledSettlements(bill: Bill): Settlement[] {
  const taxSum = sumAmounts([
    ...selectRows(bill, 'taxBase'),
    ...selectRows(bill, 'vat').slice(0, 1),
  ]);
  // Deposits are untaxed and have a row of their own.
  const untaxedAmounts = [
    0,
    ...selectRows(bill, 'other').map(row => row.amount),
  ];
  return selectRows(bill, 'unknown')
    .map(row => row.amount)
    .concat(taxSum > 0 ? untaxedAmounts.map(amount => taxSum + amount) : [])
    .map(createPlainSettlement);
}
