import { MAX_AMOUNT } from '../../../limits';
import {
  addAlternative,
  getSignedAmount,
  type Bill,
  type Entry,
  type SummaryRow,
} from '../entries';
import { ROUNDING_UNIT, sumBy } from '../numbers';
import { differsByOneDigit } from '../text/compareText';
import {
  applyCorrection,
  listCorrectionPairs,
  listCorrections,
  type Correction,
} from './corrections';
import {
  listPaidRows,
  listPaidSettlements,
  listRemainderSettlements,
  listSubtotalSettlements,
  selectRows,
  sumAmounts,
  type Settlement,
} from './listSettlements';

export interface ReconciledBill extends Bill {
  paidTotal: number | null;
  /** The discounts to allocate over all items. */
  discountRows: SummaryRow[];
  /** True when `discountRows` may belong to one item, or be inside the prices. */
  isDiscountUncertain: boolean;
}

const NO_CORRECTION: readonly Correction[] = [{ changes: [], difference: 0 }];

/** Returns the first settlement that one of `corrections` makes the entries reach. */
function findSolution(
  bill: Bill,
  settlements: readonly Settlement[],
  corrections: readonly Correction[],
  isDiscountUncertain = false,
): ReconciledBill | null {
  const sum = sumBy(bill.entries, getSignedAmount);
  const correctionsByDifference = new Map(
    corrections
      .map(correction => [correction.difference, correction] as const)
      .reverse(),
  );
  for (const { expectedSum, paidTotal, discountRows } of settlements) {
    const isInRange = paidTotal >= 0 && paidTotal <= MAX_AMOUNT;
    const maxRounding = paidTotal % ROUNDING_UNIT === 0 ? ROUNDING_UNIT - 1 : 0;
    for (let rounding = 0; isInRange && rounding <= maxRounding; rounding++) {
      const correction = correctionsByDifference.get(
        expectedSum + rounding - sum,
      );
      if (correction) {
        const entries = applyCorrection(
          bill.entries,
          correction,
          rounding === 0,
        );
        return {
          ...bill,
          entries,
          paidTotal,
          discountRows,
          isDiscountUncertain,
        };
      }
    }
  }
  return null;
}

/** A sole item discount can also be read from the row that repeats it. */
function addRepeatedDiscountReadings(bill: Bill): Entry[] {
  const discounts = bill.entries.filter(entry => entry.kind === 'discount');
  const repeat = selectRows(bill, 'discount').find(
    row =>
      discounts.length === 1 &&
      differsByOneDigit(row.amount, discounts[0].amount),
  );
  return bill.entries.map(entry =>
    repeat && entry === discounts[0]
      ? addAlternative(entry, 'misread', { amount: repeat.amount })
      : entry,
  );
}

/**
 * Returns the amount paid when no settlement explains it. The printed amount is
 * replaced only when the entries and another row agree that it is misread.
 */
function choosePaidTotal(
  bill: Bill,
  derivedTotal: number | null,
): number | null {
  const [paidRow] = listPaidRows(bill);
  const sum = sumBy(bill.entries, getSignedAmount);
  const tenders = selectRows(bill, 'tender').map(row => row.amount);
  const taxSum = sumAmounts([
    ...selectRows(bill, 'taxBase'),
    ...selectRows(bill, 'vat'),
  ]);
  if (!paidRow || (paidRow.role === 'subtotal' && derivedTotal !== null)) {
    return derivedTotal ?? selectRows(bill, 'subtotal')[0]?.amount ?? null;
  }
  const isMisread =
    !tenders.includes(paidRow.amount) &&
    (tenders.includes(sum) ||
      (taxSum === sum &&
        sum <= MAX_AMOUNT &&
        selectRows(bill, 'discount').length === 0 &&
        differsByOneDigit(sum, paidRow.amount)));
  return isMisread ? sum : paidRow.amount;
}

/**
 * Chooses the readings and the whole-receipt discounts that agree with the
 * printed totals, preferring the fewest corrections. When nothing agrees, the
 * entries keep their first reading, and review shows the mismatch.
 */
export function reconcileBill(originalBill: Bill): ReconciledBill {
  const bill = {
    ...originalBill,
    entries: addRepeatedDiscountReadings(originalBill),
  };
  const corrections = listCorrections(bill.entries);
  const paidSettlements = listPaidSettlements(bill);
  const solution =
    findSolution(bill, paidSettlements, NO_CORRECTION) ??
    findSolution(bill, paidSettlements, corrections) ??
    findSolution(bill, listRemainderSettlements(bill), NO_CORRECTION, true);
  if (solution) {
    return solution;
  }
  const subtotalSettlements = listSubtotalSettlements(bill);
  const subtotalSolution =
    findSolution(bill, subtotalSettlements, NO_CORRECTION, true) ??
    findSolution(bill, subtotalSettlements, corrections, true);
  if (subtotalSolution) {
    return {
      ...subtotalSolution,
      paidTotal: choosePaidTotal(subtotalSolution, subtotalSolution.paidTotal),
    };
  }
  return (
    findSolution(bill, paidSettlements, listCorrectionPairs(corrections)) ?? {
      ...bill,
      paidTotal: choosePaidTotal(bill, null),
      discountRows: [],
      isDiscountUncertain: false,
    }
  );
}
