import { sumBy } from '../../../collections';
import {
  addAlternative,
  getSignedAmount,
  type Bill,
  type Entry,
  type SummaryRow,
} from '../entries';
import { isValidAmount, ROUNDING_UNIT } from '../numbers';
import { differsByOneDigit } from '../text/compareText';
import {
  applyCorrection,
  keepsDiscounts,
  listCorrectionPairs,
  listCorrections,
  type Correction,
} from './corrections';
import {
  listGrossSettlements,
  listPaidSettlements,
  listRemainderSettlements,
  listSubtotalSettlements,
  listUnlabelledSettlements,
  type Settlement,
} from './listSettlements';
import { isTendered, listPaidRows, selectRows } from './printedTotals';
import { calculateMinTotal, removeFalseTotals } from './removeFalseTotals';

export interface ReconciledBill extends Bill {
  paidTotal: number | null;
  /** The discounts to allocate over all items. */
  discountRows: SummaryRow[];
  /** True when `discountRows` may belong to one item, or be inside the prices. */
  isDiscountUncertain: boolean;
  /** The entries changed to match a total. Infinity when no total matches. */
  correctionCount: number;
}

const NO_CORRECTION: readonly Correction[] = [{ changes: [], difference: 0 }];

/** Returns the first settlement that one of `corrections` makes the entries reach. */
function findSolution(
  bill: Bill,
  settlements: readonly Settlement[],
  corrections: readonly Correction[],
  isDiscountUncertain = false,
): (ReconciledBill & { paidTotal: number }) | null {
  const sum = sumBy(bill.entries, getSignedAmount);
  const correctionsByDifference = new Map(
    corrections
      .map(correction => [correction.difference, correction] as const)
      .reverse(),
  );
  for (const { expectedSum, paidTotal, discountRows } of settlements) {
    const isInRange = isValidAmount(paidTotal);
    const maxRounding = paidTotal % ROUNDING_UNIT === 0 ? ROUNDING_UNIT - 1 : 0;
    for (let rounding = 0; isInRange && rounding <= maxRounding; rounding++) {
      const correction = correctionsByDifference.get(
        expectedSum + rounding - sum,
      );
      if (correction) {
        const differences = new Set(
          settlements.map(other => other.expectedSum - sum),
        );
        differences.delete(0);
        const entries = applyCorrection(
          bill.entries,
          correction,
          differences,
          rounding === 0,
        );
        return {
          ...bill,
          entries,
          paidTotal,
          discountRows,
          isDiscountUncertain,
          correctionCount: correction.changes.length,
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

/** Returns the most reliable plausible total when the entries match none. */
function findUnmatchedTotal(bill: Bill): number | null {
  const sum = sumBy(bill.entries, getSignedAmount);
  const minTotal = calculateMinTotal(bill);
  const candidates = [
    ...listPaidRows(bill),
    ...selectRows(bill, 'subtotal'),
    // An unlabelled amount below the sum may be a tax base.
    ...selectRows(bill, 'unknown').filter(row => row.amount > sum),
  ];
  return candidates.find(row => row.amount >= minTotal)?.amount ?? null;
}

/**
 * Returns the amount paid when no settlement explains it. `derivedTotal` is an
 * amount on which the entries and another row agree. It replaces the printed
 * amount only when that lost digits, or when the payments or the tax rows show
 * that it is misread.
 */
function choosePaidTotal(bill: Bill, derivedTotal: number): number {
  const minTotal = calculateMinTotal(bill);
  const paidRow = listPaidRows(bill).find(row => row.amount >= minTotal);
  if (!paidRow) {
    return derivedTotal;
  }
  const isMisread =
    !isTendered(bill, paidRow.amount) &&
    (isTendered(bill, derivedTotal) ||
      (paidRow.role === 'subtotal' &&
        selectRows(bill, 'subtotal').length === 1 &&
        differsByOneDigit(paidRow.amount, derivedTotal)));
  const hasLostDigits = String(derivedTotal).includes(String(paidRow.amount));
  return isMisread || hasLostDigits ? derivedTotal : paidRow.amount;
}

/**
 * Chooses the readings and the whole-receipt discounts that agree with the
 * printed totals, preferring the fewest corrections. When nothing agrees, the
 * entries keep their first reading, and review shows the mismatch.
 */
export function reconcileBill(originalBill: Bill): ReconciledBill {
  const bill = {
    entries: addRepeatedDiscountReadings(originalBill),
    summaryRows: removeFalseTotals(originalBill),
  };
  const corrections = listCorrections(bill.entries);
  const paidSettlements = listPaidSettlements(bill);
  const solution =
    findSolution(bill, paidSettlements, NO_CORRECTION) ??
    findSolution(bill, listGrossSettlements(bill), NO_CORRECTION) ??
    findSolution(bill, paidSettlements, corrections.filter(keepsDiscounts)) ??
    findSolution(bill, listRemainderSettlements(bill), NO_CORRECTION, true) ??
    findSolution(bill, paidSettlements, corrections);
  if (solution) {
    return solution;
  }
  const subtotalSettlements = [
    ...listSubtotalSettlements(bill),
    ...listUnlabelledSettlements(bill),
  ];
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
      paidTotal: findUnmatchedTotal(bill),
      discountRows: [],
      isDiscountUncertain: false,
      correctionCount: Infinity,
    }
  );
}
