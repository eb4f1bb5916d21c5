import { PAGE_SIZE, type Page } from '../database/queryRanges';
import {
  createPlaceholders,
  queryIngredients,
  RecordNotFoundError,
} from '../database/tables';
import { indexById } from '../collections';
import { createNameFilter } from '../nameSearch';
import type { SqlExecutor } from '../types/adapters';
import type { Ingredient, MealLine } from '../types/entities';

/** Returns the ingredients in the order of `ids`. Rejects when one is missing. */
export async function getIngredients(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Ingredient[]> {
  const ingredientsById = indexById(
    await queryIngredients(
      executor,
      `SELECT * FROM ingredients WHERE id IN (${createPlaceholders(ids)})`,
      ids,
    ),
  );
  return ids.map(id => {
    const ingredient = ingredientsById.get(id);
    if (!ingredient) {
      throw new RecordNotFoundError('ingredients', id);
    }
    return ingredient;
  });
}

export interface IngredientDetail {
  ingredient: Ingredient;
  /** One line for each meal that uses the ingredient. */
  mealLines: MealLine[];
}

/** Returns null for a deleted ingredient. */
export async function getIngredientDetail(
  executor: SqlExecutor,
  ingredientId: string,
): Promise<IngredientDetail | null> {
  const [ingredient] = await queryIngredients(
    executor,
    "SELECT * FROM ingredients WHERE id = ? AND status <> 'deleted'",
    [ingredientId],
  );
  if (!ingredient) {
    return null;
  }
  const mealLines = await executor.execute<MealLine>(
    'SELECT * FROM mealLines WHERE ingredientId = ?',
    [ingredientId],
  );
  return { ingredient, mealLines };
}

/** Returns the newest purchase first, and each purchase in receipt order. */
export function listActiveIngredients(
  executor: SqlExecutor,
): Promise<Ingredient[]> {
  return queryIngredients(
    executor,
    "SELECT * FROM ingredients WHERE status = 'active' ORDER BY addedAt DESC, rowid",
  );
}

/** Bounds the work of one search, however long the history is. */
const SEARCH_SCAN_LIMIT = 1000;

/** A page of a search can be short or empty while `nextOffset` is not null. */
export async function listUsedUpIngredients(
  executor: SqlExecutor,
  searchText: string,
  offset: number,
): Promise<Page<Ingredient>> {
  const scanLimit = searchText === '' ? PAGE_SIZE : SEARCH_SCAN_LIMIT;
  const candidates = await executor.execute<Pick<Ingredient, 'id' | 'name'>>(
    "SELECT id, name FROM ingredients WHERE status = 'usedUp' ORDER BY addedAt DESC, rowid LIMIT ? OFFSET ?",
    [scanLimit + 1, offset],
  );
  const matchesName = createNameFilter(searchText);
  const matchingIds: string[] = [];
  let scannedCount = 0;
  for (const { id, name } of candidates.slice(0, scanLimit)) {
    if (matchingIds.length === PAGE_SIZE) {
      break;
    }
    scannedCount += 1;
    if (matchesName(name)) {
      matchingIds.push(id);
    }
  }
  return {
    items: await getIngredients(executor, matchingIds),
    nextOffset: scannedCount < candidates.length ? offset + scannedCount : null,
  };
}

export async function hasUsedUpIngredients(
  executor: SqlExecutor,
): Promise<boolean> {
  const rows = await executor.execute(
    "SELECT id FROM ingredients WHERE status = 'usedUp' LIMIT 1",
  );
  return rows.length > 0;
}

export interface PickerIngredient extends Ingredient {
  /** The share last logged under this name, also from an earlier purchase. */
  lastShare: number | null;
}

/** Returns active ingredients: recently used names first (oldest purchase first), then the newest purchases. */
export function listPickerIngredients(
  executor: SqlExecutor,
): Promise<PickerIngredient[]> {
  return queryIngredients(
    executor,
    `SELECT ingredients.*, iif(isRice, lastLine.bowls, lastLine.pct) AS lastShare
     FROM ingredients
     LEFT JOIN mealLines AS lastLine ON lastLine.rowid =
       (SELECT max(rowid) FROM mealLines WHERE nameSnapshot = ingredients.name)
     WHERE status = 'active'
     ORDER BY lastLine.rowid DESC, iif(lastLine.id IS NULL, NULL, addedAt), addedAt DESC, ingredients.rowid`,
  );
}
