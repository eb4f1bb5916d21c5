import Joi from 'joi';
import { nanoid } from 'nanoid/non-secure';
import { RecordNotFoundError, upsertRows } from '../database/tables';
import {
  applyRemainingShare,
  getAvailableShare,
  getLineShare,
  getRemainingShare,
} from '../fridge/ingredientShares';
import { MAX_ROW_COUNT } from '../limits';
import { calculateLineCost, calculateMealTotal } from '../meals/mealCost';
import type { Database, SqlExecutor } from '../types/adapters';
import {
  OUTSIDE_MEAL_KINDS,
  type Ingredient,
  type MealKind,
  type MealLine,
  type OutsideMealKind,
  type Timestamp,
} from '../types/entities';
import {
  amountSchema,
  getShareSchema,
  idSchema,
  optionalNameSchema,
  timestampSchema,
  validateValue,
} from '../validation/fieldSchemas';
import { getIngredients } from './ingredientQueries';
import {
  getMealDetail,
  type MealDetail,
  type MealDetailLine,
} from './mealQueries';

export interface MealLinePayload {
  ingredientId: string;
  /** Bowls for rice, percent otherwise. */
  share: number;
}

interface MealPayload {
  title: string | null;
  eatenAt: Timestamp;
}

export interface HomeMealPayload extends MealPayload {
  lines: MealLinePayload[];
}

export interface OutsideMealPayload extends MealPayload {
  kind: OutsideMealKind;
  paid: number;
}

const mealPayloadSchema = Joi.object({
  title: optionalNameSchema,
  eatenAt: timestampSchema,
});

const homeMealPayloadSchema = mealPayloadSchema.keys({
  lines: Joi.array()
    .min(1)
    .max(MAX_ROW_COUNT)
    .items(
      Joi.object({
        ingredientId: idSchema,
        share: Joi.number().strict().positive(),
      }),
    )
    .unique('ingredientId'),
});

const outsideMealPayloadSchema = mealPayloadSchema.keys({
  kind: Joi.valid(...OUTSIDE_MEAL_KINDS),
  paid: amountSchema,
});

export class ShareExceededError extends Error {
  readonly isRice: boolean;
  readonly availableShare: number;

  constructor(ingredient: Ingredient, share: number, availableShare: number) {
    super(
      `share=${share} exceeds availableShare=${availableShare} for ingredientId=${ingredient.id}`,
    );
    this.isRice = ingredient.isRice;
    this.availableShare = availableShare;
  }
}

async function requireMeal(
  executor: SqlExecutor,
  mealId: string,
  kinds: readonly MealKind[],
): Promise<MealDetail> {
  const meal = await getMealDetail(executor, mealId);
  if (!meal || !kinds.includes(meal.kind)) {
    throw new RecordNotFoundError('meals', mealId);
  }
  return meal;
}

/** Returns the line for `share`, and the ingredient after the net change from `storedLine`. */
function takeShare(
  mealId: string,
  ingredient: Ingredient,
  share: number,
  storedLine: MealLine | undefined,
): MealDetailLine {
  const ownShare = storedLine ? getLineShare(storedLine) : 0;
  if (storedLine && share === ownShare) {
    return { ...storedLine, ingredient };
  }
  const availableShare = getAvailableShare(ingredient, ownShare);
  if (share > availableShare) {
    throw new ShareExceededError(ingredient, share, availableShare);
  }
  validateValue(getShareSchema(ingredient.isRice).label('share'), share);
  return {
    id: storedLine?.id ?? nanoid(),
    mealId,
    ingredientId: ingredient.id,
    nameSnapshot: ingredient.name,
    pct: ingredient.isRice ? null : share,
    bowls: ingredient.isRice ? share : null,
    cost: calculateLineCost(ingredient, share),
    ingredient: applyRemainingShare(
      ingredient,
      getRemainingShare(ingredient) + ownShare - share,
    ),
  };
}

/** Deletes `lines` and returns their shares to their ingredients. */
async function removeLines(
  transaction: SqlExecutor,
  lines: readonly MealDetailLine[],
): Promise<void> {
  await upsertRows(
    transaction,
    'ingredients',
    lines.map(line =>
      applyRemainingShare(
        line.ingredient,
        getRemainingShare(line.ingredient) + getLineShare(line),
      ),
    ),
  );
  for (const line of lines) {
    await transaction.execute('DELETE FROM mealLines WHERE id = ?', [line.id]);
  }
}

/** Creates a home meal, or edits the one with `mealId`. Returns the meal's id. */
export async function saveHomeMeal(
  database: Database,
  payload: HomeMealPayload,
  mealId?: string,
): Promise<string> {
  const { lines, ...fields } = validateValue(homeMealPayloadSchema, payload);
  const id = mealId ?? nanoid();
  const ingredientIds = lines.map(line => line.ingredientId);
  await database.transaction(async transaction => {
    const storedLines =
      mealId === undefined
        ? []
        : (await requireMeal(transaction, mealId, ['home'])).lines;
    const ingredients = await getIngredients(transaction, ingredientIds);
    const mealLines = ingredients.map((ingredient, index) =>
      takeShare(
        id,
        ingredient,
        lines[index].share,
        storedLines.find(line => line.ingredientId === ingredient.id),
      ),
    );
    const total = calculateMealTotal(mealLines);
    await removeLines(
      transaction,
      storedLines.filter(line => !ingredientIds.includes(line.ingredientId)),
    );
    await upsertRows(transaction, 'meals', [
      { ...fields, id, kind: 'home', paid: null, total },
    ]);
    await upsertRows(transaction, 'mealLines', mealLines);
    await upsertRows(
      transaction,
      'ingredients',
      mealLines.map(line => line.ingredient),
    );
  });
  return id;
}

/** Creates a meal out or a delivery, or edits the one with `mealId`. Returns the meal's id. */
export async function saveOutsideMeal(
  database: Database,
  payload: OutsideMealPayload,
  mealId?: string,
): Promise<string> {
  const fields = validateValue(outsideMealPayloadSchema, payload);
  const id = mealId ?? nanoid();
  await database.transaction(async transaction => {
    if (mealId !== undefined) {
      await requireMeal(transaction, mealId, OUTSIDE_MEAL_KINDS);
    }
    await upsertRows(transaction, 'meals', [
      { ...fields, id, total: fields.paid },
    ]);
  });
  return id;
}

export function deleteMeal(database: Database, mealId: string): Promise<void> {
  return database.transaction(async transaction => {
    const meal = await getMealDetail(transaction, mealId);
    await removeLines(transaction, meal?.lines ?? []);
    await transaction.execute('DELETE FROM meals WHERE id = ?', [mealId]);
  });
}
