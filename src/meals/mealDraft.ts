import { groupBy, sumBy } from '../collections';
import {
  getAvailableShare,
  getLineShare,
  getRemainingShare,
} from '../fridge/ingredientShares';
import { normalizeName } from '../ingredientMatcher';
import type { PickerIngredient } from '../services/ingredientQueries';
import type { MealDetailLine } from '../services/mealQueries';
import type { Ingredient } from '../types/entities';
import { calculateLineCost, calculateMealTotal } from './mealCost';

const DEFAULT_PCT = 20;
const DEFAULT_BOWL_COUNT = 1;

export interface DraftLine {
  ingredient: Ingredient;
  share: number;
}

/** Starts at the share last used, or at what remains when that is less. */
export function createPickedLine(ingredient: PickerIngredient): DraftLine {
  const defaultShare = ingredient.isRice ? DEFAULT_BOWL_COUNT : DEFAULT_PCT;
  return {
    ingredient,
    share: Math.min(
      ingredient.lastShare ?? defaultShare,
      getRemainingShare(ingredient),
    ),
  };
}

export function toDraftLine(line: MealDetailLine): DraftLine {
  return { ingredient: line.ingredient, share: getLineShare(line) };
}

function findReplacement(
  ingredient: Ingredient,
  activeIngredients: readonly Ingredient[],
): Ingredient | undefined {
  const name = normalizeName(ingredient.name);
  return activeIngredients
    .filter(
      candidate =>
        candidate.isRice === ingredient.isRice &&
        normalizeName(candidate.name) === name,
    )
    .sort(
      (left, right) => Date.parse(left.addedAt) - Date.parse(right.addedAt),
    )[0];
}

/**
 * Returns the lines for logging a meal again. An ingredient that is gone is
 * replaced by the oldest active one of the same name. Shares are never lowered:
 * the form flags a shortage instead.
 */
export function createRepeatLines(
  lines: readonly MealDetailLine[],
  activeIngredients: readonly Ingredient[],
): DraftLine[] {
  const replacedLines = lines.map(toDraftLine).map(({ ingredient, share }) => ({
    ingredient:
      ingredient.status === 'active'
        ? ingredient
        : (findReplacement(ingredient, activeIngredients) ?? ingredient),
    share,
  }));
  // A meal that finished one pack and opened the next now has both lines on one ingredient.
  return Array.from(
    groupBy(replacedLines, line => line.ingredient.id).values(),
    group => ({
      ingredient: group[0].ingredient,
      share: sumBy(group, line => line.share),
    }),
  );
}

/** `storedLines` are the saved lines of the meal being edited, or none. */
export function getShareLimit(
  ingredient: Ingredient,
  storedLines: readonly DraftLine[],
): number {
  return getAvailableShare(
    ingredient,
    findLine(storedLines, ingredient.id)?.share ?? 0,
  );
}

export function findLine(
  lines: readonly DraftLine[],
  ingredientId: string,
): DraftLine | undefined {
  return lines.find(line => line.ingredient.id === ingredientId);
}

export function calculateDraftMealTotal(lines: readonly DraftLine[]): number {
  return calculateMealTotal(
    lines.map(({ ingredient, share }) => ({
      cost: calculateLineCost(ingredient, share),
    })),
  );
}
