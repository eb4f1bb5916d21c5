import type { Entry } from './entries';
import { calculateSimilarity } from './text/compareText';

/** Bounds the search for the item that a void reverses. */
const MAX_VOID_DISTANCE = 100;
const MIN_NAME_SIMILARITY = 0.6;

function coversWholeUnits(item: Entry, amount: number): boolean {
  return amount <= item.amount && (amount * item.quantity) % item.amount === 0;
}

/** Prefers the nearest item with the void's name, then one with its amount. */
function findVoidedIndex(entries: readonly Entry[], voidIndex: number): number {
  const { name, amount } = entries[voidIndex];
  let amountMatchIndex = -1;
  const minIndex = Math.max(0, voidIndex - MAX_VOID_DISTANCE);
  for (let index = voidIndex - 1; index >= minIndex; index--) {
    const item = entries[index];
    if (item.kind === 'item' && coversWholeUnits(item, amount)) {
      if (calculateSimilarity(item.name, name) >= MIN_NAME_SIMILARITY) {
        return index;
      }
      amountMatchIndex = Math.max(amountMatchIndex, index);
    }
  }
  return amountMatchIndex;
}

/**
 * Resolves every `void` entry: it cancels its item or some of the item's units.
 * Without an item it becomes a doubtful discount.
 */
export function applyVoids(entries: readonly Entry[]): Entry[] {
  const result = [...entries];
  entries.forEach((entry, voidIndex) => {
    if (entry.kind !== 'void') {
      return;
    }
    const itemIndex = findVoidedIndex(result, voidIndex);
    const item = result[itemIndex];
    if (!item) {
      result[voidIndex] = {
        ...entry,
        kind: 'discount',
        confidence: 'doubtful',
      };
    } else if (item.amount === entry.amount) {
      result[itemIndex] = { ...item, kind: 'cancelled' };
      result[voidIndex] = { ...entry, kind: 'noise' };
    } else {
      const quantity = (entry.amount * item.quantity) / item.amount;
      result[itemIndex] = {
        ...item,
        amount: item.amount - entry.amount,
        quantity: item.quantity - quantity,
      };
      result[voidIndex] = { ...entry, kind: 'cancelled', name: item.name };
    }
  });
  return result;
}
