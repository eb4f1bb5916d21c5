import { sumBy } from '../../collections';
import { MAX_AMOUNT } from '../../limits';

export function isValidAmount(amount: number): boolean {
  return amount >= 0 && amount <= MAX_AMOUNT;
}

/** Returns 0 when `elements` is empty. */
export function calculateWeightedMedian<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
  getWeight: (element: Element) => number,
): number {
  const entries = elements
    .map(element => ({ value: getValue(element), weight: getWeight(element) }))
    .sort((left, right) => left.value - right.value);
  let remainingWeight = sumBy(entries, entry => entry.weight) / 2;
  for (const { value, weight } of entries) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) {
      return value;
    }
  }
  return 0;
}

export function calculateMedian(values: readonly number[]): number {
  return calculateWeightedMedian(
    values,
    value => value,
    () => 1,
  );
}

/** Some tills round the total down to a multiple of this amount. */
export const ROUNDING_UNIT = 10;

export function matchesTotal(sum: number, total: number): boolean {
  return sum === total || sum - (sum % ROUNDING_UNIT) === total;
}

/**
 * Splits `total` in proportion to `weights` by largest remainder. Earlier
 * indexes win ties. `total` is capped at the sum of `weights`.
 */
export function allocateProRata(
  total: number,
  weights: readonly number[],
): number[] {
  const weightSum = sumBy(weights, weight => weight);
  if (total >= weightSum) {
    return [...weights];
  }
  const shares = weights.map(weight =>
    Math.floor((total * weight) / weightSum),
  );
  weights
    .map((weight, index) => ({
      index,
      remainder: (total * weight) % weightSum,
    }))
    .sort(
      (left, right) =>
        right.remainder - left.remainder || left.index - right.index,
    )
    .slice(0, total - sumBy(shares, share => share))
    .forEach(({ index }) => shares[index]++);
  return shares;
}
