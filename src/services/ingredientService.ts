import Joi from 'joi';
import { RecordNotFoundError, upsertRows } from '../database/tables';
import {
  applyRemainingShare,
  convertRemainingShare,
  getFullShare,
  isBelowEatenBowls,
  sumLineShares,
} from '../fridge/ingredientShares';
import { repriceLines } from '../meals/mealCost';
import type { Database, SqlExecutor } from '../types/adapters';
import type { Ingredient, MealLine, StorageKind } from '../types/entities';
import {
  amountSchema,
  bowlsPerUnitSchema,
  getShareSchema,
  nameSchema,
  storageSchema,
  validateValue,
} from '../validation/fieldSchemas';
import {
  getIngredientDetail,
  type IngredientDetail,
} from './ingredientQueries';

export interface IngredientPayload {
  name: string;
  price: number;
  /** Null unless the ingredient is rice. */
  bowlsPerUnit: number | null;
  /** 0 marks it used up. Null derives it from the change of `bowlsPerUnit`. */
  remainingShare: number | null;
  storage: StorageKind;
}

const ingredientPayloadSchema = Joi.object<IngredientPayload>({
  name: nameSchema,
  price: amountSchema,
  bowlsPerUnit: bowlsPerUnitSchema.allow(null),
  remainingShare: Joi.number().strict().allow(null),
  storage: storageSchema,
});

/** A correction contradicts the meals that use the ingredient. */
export class IngredientInUseError extends Error {}

async function requireIngredientDetail(
  executor: SqlExecutor,
  ingredientId: string,
): Promise<IngredientDetail> {
  const detail = await getIngredientDetail(executor, ingredientId);
  if (!detail) {
    throw new RecordNotFoundError('ingredients', ingredientId);
  }
  return detail;
}

function assertUnitChangeAllowed(
  { ingredient, mealLines }: IngredientDetail,
  bowlsPerUnit: number | null,
): void {
  if (mealLines.length > 0 && ingredient.isRice !== (bowlsPerUnit !== null)) {
    throw new IngredientInUseError(
      `isRice cannot change: mealCount=${mealLines.length} for ingredientId=${ingredient.id}`,
    );
  }
  if (isBelowEatenBowls(ingredient, mealLines, bowlsPerUnit)) {
    throw new IngredientInUseError(
      `bowlsPerUnit=${bowlsPerUnit} is less than eatenBowlCount=${sumLineShares(mealLines)} for ingredientId=${ingredient.id}`,
    );
  }
}

async function correctMeals(
  transaction: SqlExecutor,
  ingredient: Ingredient,
  mealLines: readonly MealLine[],
): Promise<void> {
  await upsertRows(
    transaction,
    'mealLines',
    repriceLines(mealLines, ingredient),
  );
  await transaction.execute(
    'UPDATE mealLines SET nameSnapshot = ? WHERE ingredientId = ?',
    [ingredient.name, ingredient.id],
  );
  await transaction.execute(
    `UPDATE meals SET total = (SELECT sum(cost) FROM mealLines WHERE mealId = meals.id)
     WHERE id IN (SELECT mealId FROM mealLines WHERE ingredientId = ?)`,
    [ingredient.id],
  );
}

async function correctPurchase(
  transaction: SqlExecutor,
  { name, price, purchaseLineId }: Ingredient,
): Promise<void> {
  await transaction.execute(
    'UPDATE purchaseLines SET name = ?, amount = ? WHERE id = ?',
    [name, price, purchaseLineId],
  );
  await transaction.execute(
    `UPDATE purchases SET total = (SELECT sum(amount) FROM purchaseLines WHERE purchaseId = purchases.id)
     WHERE id = (SELECT purchaseId FROM purchaseLines WHERE id = ?)`,
    [purchaseLineId],
  );
}

/** Saves the ingredient and carries its name and price to its meals and purchase. */
export async function updateIngredient(
  database: Database,
  ingredientId: string,
  payload: IngredientPayload,
): Promise<void> {
  const { remainingShare, ...fields } = validateValue(
    ingredientPayloadSchema,
    payload,
  );
  const isRice = fields.bowlsPerUnit !== null;
  validateValue(
    getShareSchema(isRice)
      .max(getFullShare(fields))
      .allow(null)
      .label('remainingShare'),
    remainingShare,
  );
  await database.transaction(async transaction => {
    const detail = await requireIngredientDetail(transaction, ingredientId);
    assertUnitChangeAllowed(detail, fields.bowlsPerUnit);
    const ingredient = applyRemainingShare(
      { ...detail.ingredient, ...fields, isRice },
      remainingShare ??
        convertRemainingShare(detail.ingredient, fields.bowlsPerUnit),
    );
    await upsertRows(transaction, 'ingredients', [ingredient]);
    await correctMeals(transaction, ingredient, detail.mealLines);
    await correctPurchase(transaction, ingredient);
  });
}

/** Keeps the row, so that meals and grocery spending do not change. */
export function deleteIngredient(
  database: Database,
  ingredientId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.execute(
      "UPDATE ingredients SET status = 'deleted' WHERE id = ?",
      [ingredientId],
    );
  });
}
