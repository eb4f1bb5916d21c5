import { deduplicateBy } from '../collections';
import { KINDS_BY_MEAL_GROUP, type MealGroup } from '../compare/monthlySummary';
import { getMonthRange, PAGE_SIZE, type Page } from '../database/queryRanges';
import { createPlaceholders } from '../database/tables';
import { normalizeName } from '../ingredientMatcher';
import type { SqlExecutor, SqlValue } from '../types/adapters';
import type {
  Ingredient,
  Meal,
  MealLine,
  Month,
  OutsideMealKind,
} from '../types/entities';
import { getIngredients } from './ingredientQueries';

export interface MealDetailLine extends MealLine {
  ingredient: Ingredient;
}

export interface MealDetail extends Meal {
  lines: MealDetailLine[];
}

export async function getMealDetail(
  executor: SqlExecutor,
  mealId: string,
): Promise<MealDetail | null> {
  const [meal] = await executor.execute<Meal>(
    'SELECT * FROM meals WHERE id = ?',
    [mealId],
  );
  if (!meal) {
    return null;
  }
  const lines = await executor.execute<MealLine>(
    'SELECT * FROM mealLines WHERE mealId = ? ORDER BY rowid',
    [mealId],
  );
  const ingredients = await getIngredients(
    executor,
    lines.map(line => line.ingredientId),
  );
  return {
    ...meal,
    lines: lines.map((line, index) => ({
      ...line,
      ingredient: ingredients[index],
    })),
  };
}

export interface MealSummary extends Meal {
  /** Comma-separated and costliest first, for display; null for an outside meal. */
  ingredientNames: string | null;
}

export interface MealFilter {
  month: Month;
  /** `unpriced` selects meals that include an ingredient without a price. */
  group: MealGroup | 'unpriced';
}

const MEAL_SUMMARY_COLUMNS = `*, (
  SELECT group_concat(nameSnapshot, ', ' ORDER BY cost DESC, rowid) FROM mealLines WHERE mealId = meals.id
) AS ingredientNames`;

function createWhereClause({ month, group }: MealFilter): [string, SqlValue[]] {
  const kinds = group === 'unpriced' ? [] : KINDS_BY_MEAL_GROUP[group];
  const groupCondition =
    group === 'unpriced'
      ? `EXISTS (SELECT 1 FROM mealLines JOIN ingredients ON ingredients.id = ingredientId
                 WHERE mealId = meals.id AND price = 0)`
      : `kind IN (${createPlaceholders(kinds)})`;
  return [
    `WHERE eatenAt >= ? AND eatenAt < ? AND ${groupCondition}`,
    [...getMonthRange(month), ...kinds],
  ];
}

/** Returns one page of meals, newest first. */
export async function listMeals(
  executor: SqlExecutor,
  filter: MealFilter | null,
  offset: number,
): Promise<Page<MealSummary>> {
  const [whereClause, params] = filter ? createWhereClause(filter) : ['', []];
  const meals = await executor.execute<MealSummary>(
    `SELECT ${MEAL_SUMMARY_COLUMNS} FROM meals ${whereClause}
     ORDER BY eatenAt DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...params, PAGE_SIZE + 1, offset],
  );
  return {
    items: meals.slice(0, PAGE_SIZE),
    nextOffset: meals.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

export async function countMeals(
  executor: SqlExecutor,
  filter: MealFilter,
): Promise<number> {
  const [whereClause, params] = createWhereClause(filter);
  const [{ count }] = await executor.execute<{ count: number }>(
    `SELECT count(*) AS count FROM meals ${whereClause}`,
    params,
  );
  return count;
}

const RECENT_MEAL_SCAN_LIMIT = 60;
const RECENT_MEAL_COUNT = 8;

/** Returns the latest meal of each title; untitled meals are compared by their ingredients. */
export async function listRecentMeals(
  executor: SqlExecutor,
): Promise<MealSummary[]> {
  const meals = await executor.execute<
    MealSummary & { sortedNames: string | null }
  >(
    `SELECT ${MEAL_SUMMARY_COLUMNS}, (
       SELECT group_concat(DISTINCT nameSnapshot ORDER BY nameSnapshot) FROM mealLines WHERE mealId = meals.id
     ) AS sortedNames
     FROM meals ORDER BY eatenAt DESC, rowid DESC LIMIT ?`,
    [RECENT_MEAL_SCAN_LIMIT],
  );
  return deduplicateBy(meals, meal =>
    normalizeName(
      `${meal.kind}:${meal.title ?? meal.sortedNames ?? meal.total}`,
    ),
  ).slice(0, RECENT_MEAL_COUNT);
}

export interface RecentRestaurant {
  name: string;
  kind: OutsideMealKind;
  price: number;
}

const RECENT_RESTAURANT_SCAN_LIMIT = 200;

/** Returns restaurants, newest first, each with its last amount. */
export async function listRecentRestaurants(
  executor: SqlExecutor,
): Promise<RecentRestaurant[]> {
  const restaurants = await executor.execute<RecentRestaurant>(
    `SELECT title AS name, kind, paid AS price FROM meals
     WHERE kind <> 'home' AND title IS NOT NULL
     ORDER BY eatenAt DESC, rowid DESC LIMIT ?`,
    [RECENT_RESTAURANT_SCAN_LIMIT],
  );
  return deduplicateBy(restaurants, restaurant =>
    normalizeName(restaurant.name),
  );
}
