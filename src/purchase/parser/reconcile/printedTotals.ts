import { sumAmounts } from '../../../collections';
import {
  compareLines,
  type Bill,
  type SummaryRole,
  type SummaryRow,
} from '../entries';
import { CHECKOUT_DISCOUNT } from '../keywords/summaryKeywords';
import { isValidAmount } from '../numbers';

const MAX_ROWS_PER_ROLE = 4;

export function selectRows(
  { summaryRows }: Bill,
  role: SummaryRole,
): SummaryRow[] {
  return summaryRows
    .filter(row => row.role === role)
    .slice(0, MAX_ROWS_PER_ROLE);
}

export function isDeduction({ role }: SummaryRow): boolean {
  return role === 'discount' || role === 'points' || role === 'refund';
}

export function sumItemDiscounts({ entries }: Bill): number {
  return sumAmounts(
    entries.filter(entry => entry.kind === 'discount' && !entry.isFee),
  );
}

/**
 * Returns the running sums of the payments, less any change. Every sum is a
 * candidate, because a card slip repeats the payments above it.
 */
function listTenderedSums(bill: Bill): SummaryRow[] {
  const change = selectRows(bill, 'change')[0]?.amount ?? 0;
  return selectRows(bill, 'tender')
    .map((row, index, rows) => ({
      ...row,
      amount:
        change > 0
          ? Math.max(...rows.map(({ amount }) => amount)) - change
          : sumAmounts(rows.slice(0, index + 1)),
    }))
    .filter(row => isValidAmount(row.amount));
}

export function isTendered(bill: Bill, amount: number): boolean {
  return [...selectRows(bill, 'tender'), ...listTenderedSums(bill)].some(
    row => row.amount === amount,
  );
}

/** Returns the rows that can state the amount paid, the most reliable first. */
export function listPaidRows(bill: Bill): SummaryRow[] {
  const paidRows = selectRows(bill, 'paid');
  if (paidRows.length > 0) {
    return paidRows;
  }
  const tenders = listTenderedSums(bill);
  const subtotals = selectRows(bill, 'subtotal');
  const total =
    subtotals
      .filter(row =>
        tenders.every(tender => compareLines(row.line, tender.line) < 0),
      )
      .pop() ?? subtotals[0];
  if (!total) {
    return tenders;
  }
  const hasLaterDiscount = selectRows(bill, 'discount').some(
    row => compareLines(row.line, total.line) > 0,
  );
  if (!hasLaterDiscount) {
    return [total];
  }
  // Cash above the total includes change, so it does not state the price.
  return tenders.filter(tender => tender.amount <= total.amount);
}

/** Returns the card discount that leads from a subtotal to the amount paid. */
export function findCheckoutDiscount(bill: Bill): SummaryRow | undefined {
  const [paidRow] = selectRows(bill, 'paid');
  const itemDiscount = sumItemDiscounts(bill);
  return selectRows(bill, 'discount').find(
    row =>
      CHECKOUT_DISCOUNT.test(row.name) &&
      row.amount !== itemDiscount &&
      selectRows(bill, 'subtotal').some(
        subtotal => subtotal.amount - row.amount === paidRow?.amount,
      ),
  );
}
