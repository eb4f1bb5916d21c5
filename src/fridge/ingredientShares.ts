// A share is a quantity of one ingredient: bowls for rice, percent otherwise.
import { sumBy } from '../collections';
import { BOWL_STEP, FULL_PCT, PCT_STEP } from '../limits';
import type { Ingredient, MealLine } from '../types/entities';

type ShareUnit = Pick<Ingredient, 'bowlsPerUnit'>;

/** Returns the share that the whole purchase equals. */
export function getFullShare({ bowlsPerUnit }: ShareUnit): number {
  return bowlsPerUnit ?? FULL_PCT;
}

function getShareStep(isRice: boolean): number {
  return isRice ? BOWL_STEP : PCT_STEP;
}

export function getRemainingShare(ingredient: Ingredient): number {
  return ingredient.remainingBowls ?? ingredient.remainingPct ?? 0;
}

export function getLineShare(line: MealLine): number {
  return line.bowls ?? line.pct ?? 0;
}

/** Returns the most that a meal may use, when it already holds `ownShare`. */
export function getAvailableShare(
  ingredient: Ingredient,
  ownShare: number,
): number {
  const remainingShare =
    ingredient.status === 'deleted' ? 0 : getRemainingShare(ingredient);
  return Math.min(getFullShare(ingredient), remainingShare + ownShare);
}

/** Returns a copy with `share` remaining, capped at the full share, and the matching status. */
export function applyRemainingShare(
  ingredient: Ingredient,
  share: number,
): Ingredient {
  if (ingredient.status === 'deleted') {
    return ingredient;
  }
  const remainingShare = Math.min(share, getFullShare(ingredient));
  return {
    ...ingredient,
    remainingPct: ingredient.isRice ? null : remainingShare,
    remainingBowls: ingredient.isRice ? remainingShare : null,
    status: remainingShare > 0 ? 'active' : 'usedUp',
  };
}

/** Returns what remains after `ingredient.bowlsPerUnit` becomes `bowlsPerUnit` (null: not rice). */
export function convertRemainingShare(
  ingredient: Ingredient,
  bowlsPerUnit: number | null,
): number {
  const isRice = bowlsPerUnit !== null;
  const remainingShare = getRemainingShare(ingredient);
  const oldFullShare = getFullShare(ingredient);
  const newFullShare = getFullShare({ bowlsPerUnit });
  if (isRice === ingredient.isRice) {
    return Math.max(0, remainingShare + newFullShare - oldFullShare);
  }
  // Rounding up keeps an active ingredient active.
  const step = getShareStep(isRice);
  return (
    Math.ceil((remainingShare * newFullShare) / (oldFullShare * step)) * step
  );
}

export function sumLineShares(lines: readonly MealLine[]): number {
  return sumBy(lines, getLineShare);
}

/**
 * Returns true when `bowlsPerUnit` is a change to fewer bowls than `mealLines`
 * used. The stored value always passes, because raising the remaining bowls by
 * hand lets meals exceed it.
 */
export function isBelowEatenBowls(
  ingredient: Ingredient,
  mealLines: readonly MealLine[],
  bowlsPerUnit: number | null,
): boolean {
  return (
    bowlsPerUnit !== null &&
    bowlsPerUnit !== ingredient.bowlsPerUnit &&
    bowlsPerUnit < sumLineShares(mealLines)
  );
}
