import shelfHints from '../../assets/data/shelfHints.json';
import { countDaysBetween, getPlainDate } from '../dates';
import { matchIngredient, normalizeText } from '../ingredientMatcher';
import { STORAGE_KINDS } from '../types/entities';
import type { Ingredient, PlainDate, StorageKind } from '../types/entities';

type TypicalDays = Partial<Record<StorageKind, number>>;

interface ShelfHint {
  defaultStorage: StorageKind;
  typicalDays: TypicalDays;
}

/** Typical days from purchase, by default storage and then by ingredient id. */
const SHELF_HINTS: Record<
  StorageKind,
  Partial<Record<string, TypicalDays>>
> = shelfHints;
const FROZEN_PATTERN = /냉동|급냉|프로즌|frozen/;

function findShelfHint(name: string): ShelfHint | null {
  const ingredientId = matchIngredient(name);
  if (ingredientId === null) {
    return null;
  }
  for (const defaultStorage of STORAGE_KINDS) {
    const typicalDays = SHELF_HINTS[defaultStorage][ingredientId];
    if (typicalDays) {
      return { defaultStorage, typicalDays };
    }
  }
  return null;
}

/** Returns freezer if `name` says frozen, else the default of its shelf hint, else fridge. */
export function getDefaultStorage(name: string): StorageKind {
  if (FROZEN_PATTERN.test(normalizeText(name))) {
    return 'freezer';
  }
  return findShelfHint(name)?.defaultStorage ?? 'fridge';
}

/**
 * Returns the typical days minus the calendar days from `addedAt` to `today`,
 * which may be 0 or negative. Returns null without a hint for `storage`.
 */
export function calculateDaysLeft(
  ingredient: Pick<Ingredient, 'name' | 'storage' | 'addedAt'>,
  today: PlainDate,
): number | null {
  const { name, storage, addedAt } = ingredient;
  const typicalDays = findShelfHint(name)?.typicalDays[storage];
  if (typicalDays === undefined) {
    return null;
  }
  return typicalDays - countDaysBetween(getPlainDate(addedAt), today);
}
