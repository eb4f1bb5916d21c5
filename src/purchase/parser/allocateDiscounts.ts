import { sumAmounts, sumBy } from '../../collections';
import { isUncertain, type Entry, type Line } from './entries';
import { DISCOUNT_WORDS } from './keywords/receiptKeywords';
import { PAYMENT_DISCOUNT } from './keywords/summaryKeywords';
import { allocateProRata } from './numbers';
import type { ReconciledBill } from './reconcile/reconcileBill';
import { extractLetters } from './text/compareText';

/** Bounds the items above a discount row that it can name or cover. */
const MAX_DISCOUNT_DISTANCE = 40;
const ALL_DISCOUNT_WORDS = new RegExp(DISCOUNT_WORDS.source, 'g');

interface ItemDiscount {
  item: Entry;
  /** The letters of the item's name. */
  letters: string;
  amount: number;
  isUncertain: boolean;
}

function getRemainingAmount({ item, amount }: ItemDiscount): number {
  return item.amount - amount;
}

function getUnitPrice({ item }: ItemDiscount): number {
  return item.amount / item.quantity;
}

function addDiscount(
  targets: readonly ItemDiscount[],
  amount: number,
  isAmountUncertain: boolean,
): void {
  const remainingAmounts = targets.map(getRemainingAmount);
  const isExcessive = amount > sumBy(remainingAmounts, remaining => remaining);
  allocateProRata(amount, remainingAmounts).forEach((share, index) => {
    targets[index].amount += share;
    targets[index].isUncertain ||= isAmountUncertain || isExcessive;
  });
}

/** Returns the nearest item whose name contains the discount's label. */
function findNamedItem(
  discount: Entry,
  candidates: readonly ItemDiscount[],
): ItemDiscount | undefined {
  const label = extractLetters(discount.name).replace(ALL_DISCOUNT_WORDS, '');
  return label.length < 2
    ? undefined
    : candidates.find(
        candidate =>
          candidate.letters.includes(label) &&
          label.length * 2 >= candidate.letters.length &&
          getRemainingAmount(candidate) >= discount.amount,
      );
}

/** Returns the items that `discount` covers. `candidates` is nearest first. */
function selectTargets(
  discount: Entry,
  candidates: readonly ItemDiscount[],
): ItemDiscount[] {
  const [nearest] = candidates;
  const namedItem = findNamedItem(discount, candidates);
  if (namedItem && namedItem !== nearest) {
    return [namedItem];
  }
  if (discount.amount < getRemainingAmount(nearest) || nearest.item.isFee) {
    return [nearest];
  }
  let count = 0;
  let coveredAmount = 0;
  while (count < candidates.length && coveredAmount < discount.amount) {
    coveredAmount += getRemainingAmount(candidates[count++]);
  }
  // A 1+1 or mix-and-match offer also covers the adjacent items of that price.
  const paidCount = Number(/(\d) ?\+ ?1/.exec(discount.name)?.[1] ?? 1);
  const maxCount = count === 1 ? 1 + paidCount : candidates.length;
  while (
    count < Math.min(maxCount, candidates.length) &&
    candidates[count].amount === 0 &&
    getUnitPrice(candidates[count]) === getUnitPrice(nearest)
  ) {
    count++;
  }
  return candidates.slice(0, count).reverse();
}

/** Returns the discount of every item, by the item's line. */
export function allocateDiscounts(
  bill: ReconciledBill,
): Map<Line, ItemDiscount> {
  const items: ItemDiscount[] = [];
  const itemCountsByLine = new Map<Line | undefined, number>();
  // The number of items up to the one that a discount row would be under.
  let itemCount = 0;
  const lastEntry = bill.entries[bill.entries.length - 1];
  bill.entries.forEach(entry => {
    if (entry.kind === 'item') {
      const letters = extractLetters(entry.name);
      itemCount = items.push({
        item: entry,
        letters,
        amount: 0,
        isUncertain: false,
      });
      itemCountsByLine.set(entry.line, itemCount);
    } else if (entry.kind === 'overlap' || entry.kind === 'cancelled') {
      itemCount = itemCountsByLine.get(entry.originalLine) ?? 0;
    } else if (
      entry.kind === 'noise' &&
      entry.confidence === 'repaired' &&
      itemCount > 0
    ) {
      // A dropped row is hidden, so its item carries the mark.
      items[itemCount - 1].isUncertain = true;
    } else if (entry.kind === 'discount' && itemCount > 0) {
      const candidates = items
        .slice(Math.max(0, itemCount - MAX_DISCOUNT_DISTANCE), itemCount)
        .reverse();
      const targets = selectTargets(entry, candidates);
      const isGroupGuessed = new Set(targets.map(getUnitPrice)).size > 1;
      const mayCoverAll =
        entry === lastEntry &&
        items.length > 1 &&
        entry.name.endsWith('할인') &&
        PAYMENT_DISCOUNT.test(entry.name);
      addDiscount(
        targets,
        entry.amount,
        isUncertain(entry) || isGroupGuessed || mayCoverAll,
      );
    }
  });
  if (bill.discountRows.length > 0) {
    addDiscount(
      items.filter(({ item }) => !item.isFee),
      sumAmounts(bill.discountRows),
      bill.isDiscountUncertain,
    );
  }
  return new Map(items.map(discount => [discount.item.line, discount]));
}
