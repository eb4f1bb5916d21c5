import { sumBy } from '../collections';
import { getFullShare, getLineShare } from '../fridge/ingredientShares';
import type { Ingredient, MealLine } from '../types/entities';

export type Pricing = Pick<Ingredient, 'price' | 'bowlsPerUnit'>;

/**
 * Returns the cost in won of `share`, rounded half up. Multiplies first:
 * dividing first rounds 25990 / 100 * 15 down.
 */
export function calculateLineCost(pricing: Pricing, share: number): number {
  return Math.round((pricing.price * share) / getFullShare(pricing));
}

export function calculateMealTotal(lines: readonly { cost: number }[]): number {
  return sumBy(lines, line => line.cost);
}

/** Returns the lines whose cost differs under `pricing`, with the new cost. */
export function repriceLines(
  lines: readonly MealLine[],
  pricing: Pricing,
): MealLine[] {
  return lines.flatMap(line => {
    const cost = calculateLineCost(pricing, getLineShare(line));
    return cost === line.cost ? [] : [{ ...line, cost }];
  });
}
