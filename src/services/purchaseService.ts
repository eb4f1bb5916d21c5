import Joi from 'joi';
import { nanoid } from 'nanoid/non-secure';
import { deduplicateBy, sumAmounts } from '../collections';
import { getMonthRange } from '../database/queryRanges';
import { queryPurchaseLines, upsertRows } from '../database/tables';
import { getCurrentTimestamp, replacePlainDate } from '../dates';
import { getDefaultStorage } from '../fridge/freshness';
import { FULL_PCT, MAX_ROW_COUNT } from '../limits';
import type { Database } from '../types/adapters';
import type {
  Ingredient,
  Month,
  PlainDate,
  Purchase,
  PurchaseLine,
  PurchaseSource,
} from '../types/entities';
import {
  amountSchema,
  booleanSchema,
  bowlsPerUnitSchema,
  nameSchema,
  optionalNameSchema,
  plainDateSchema,
  purchaseSourceSchema,
  validateValue,
} from '../validation/fieldSchemas';

export interface PurchaseLinePayload {
  name: string;
  /** The amount paid, after any discount. */
  amount: number;
  /** False saves a line without an ingredient. */
  isFood: boolean;
  /** Null unless the line is rice. */
  bowlsPerUnit: number | null;
}

export interface PurchasePayload {
  store: string | null;
  purchasedAt: PlainDate;
  source: PurchaseSource;
  lines: PurchaseLinePayload[];
}

const purchasePayloadSchema = Joi.object<PurchasePayload>({
  store: optionalNameSchema,
  purchasedAt: plainDateSchema,
  source: purchaseSourceSchema,
  lines: Joi.array()
    .min(1)
    .max(MAX_ROW_COUNT)
    .items(
      Joi.object<PurchaseLinePayload>({
        name: nameSchema,
        amount: amountSchema,
        isFood: booleanSchema,
        bowlsPerUnit: bowlsPerUnitSchema.allow(null),
      }),
    ),
});

export interface SavedPurchase {
  purchaseId: string;
  ingredientIds: string[];
}

export async function savePurchase(
  database: Database,
  payload: PurchasePayload,
): Promise<SavedPurchase> {
  const { lines, ...fields } = validateValue(purchasePayloadSchema, payload);
  const purchase: Purchase = {
    ...fields,
    id: nanoid(),
    total: sumAmounts(lines),
    createdAt: getCurrentTimestamp(),
  };
  const purchaseLines = lines.map(line => ({
    ...line,
    id: nanoid(),
    purchaseId: purchase.id,
  }));
  const ingredients = purchaseLines
    .filter(line => line.isFood)
    .map<Ingredient>(line => ({
      id: nanoid(),
      name: line.name,
      price: line.amount,
      isRice: line.bowlsPerUnit !== null,
      bowlsPerUnit: line.bowlsPerUnit,
      remainingPct: line.bowlsPerUnit === null ? FULL_PCT : null,
      remainingBowls: line.bowlsPerUnit,
      storage: getDefaultStorage(line.name),
      addedAt: replacePlainDate(purchase.createdAt, purchase.purchasedAt),
      status: 'active',
      purchaseLineId: line.id,
    }));
  await database.transaction(async transaction => {
    await upsertRows(transaction, 'purchases', [purchase]);
    await upsertRows(transaction, 'purchaseLines', purchaseLines);
    await upsertRows(transaction, 'ingredients', ingredients);
  });
  return {
    purchaseId: purchase.id,
    ingredientIds: ingredients.map(ingredient => ingredient.id),
  };
}

/** A total of 0 is never a duplicate: every entry of names alone has that total. */
export async function isDuplicatePurchase(
  database: Database,
  { purchasedAt, lines }: PurchasePayload,
): Promise<boolean> {
  const rows = await database.execute(
    'SELECT id FROM purchases WHERE purchasedAt = ? AND total = ? AND total > 0 LIMIT 1',
    [purchasedAt, sumAmounts(lines)],
  );
  return rows.length > 0;
}

const UNUSED_INGREDIENT_IDS_SQL = `
  SELECT ingredients.id FROM purchaseLines
  JOIN ingredients ON ingredients.purchaseLineId = purchaseLines.id
  WHERE purchaseId = ? AND status <> 'deleted'
    AND NOT EXISTS (SELECT 1 FROM mealLines WHERE ingredientId = ingredients.id)`;

export function deletePurchase(
  database: Database,
  purchaseId: string,
  options: { shouldDeleteUnusedIngredients: boolean },
): Promise<void> {
  return database.transaction(async transaction => {
    if (options.shouldDeleteUnusedIngredients) {
      await transaction.execute(
        `UPDATE ingredients SET status = 'deleted' WHERE id IN (${UNUSED_INGREDIENT_IDS_SQL})`,
        [purchaseId],
      );
    }
    await transaction.execute('DELETE FROM purchases WHERE id = ?', [
      purchaseId,
    ]);
  });
}

export interface PurchaseDetail extends Purchase {
  lines: PurchaseLine[];
  unusedIngredientCount: number;
}

export async function getPurchaseDetail(
  database: Database,
  purchaseId: string,
): Promise<PurchaseDetail | null> {
  const [[purchase], lines, unusedIngredients] = await Promise.all([
    database.execute<Purchase>('SELECT * FROM purchases WHERE id = ?', [
      purchaseId,
    ]),
    queryPurchaseLines(database, purchaseId),
    database.execute(UNUSED_INGREDIENT_IDS_SQL, [purchaseId]),
  ]);
  return purchase
    ? { ...purchase, lines, unusedIngredientCount: unusedIngredients.length }
    : null;
}

export interface PurchaseSummary extends Purchase {
  /** Comma-separated, for display. */
  lineNames: string;
}

export function listPurchases(
  database: Database,
  month: Month,
): Promise<PurchaseSummary[]> {
  return database.execute(
    `SELECT *, (
       SELECT group_concat(name, ', ' ORDER BY rowid) FROM purchaseLines WHERE purchaseId = purchases.id
     ) AS lineNames
     FROM purchases WHERE purchasedAt >= ? AND purchasedAt < ?
     ORDER BY purchasedAt DESC, rowid DESC`,
    getMonthRange(month),
  );
}

export type RecentItem = Pick<Ingredient, 'name' | 'price' | 'bowlsPerUnit'>;

const RECENT_ITEM_SCAN_LIMIT = 400;

/** Returns recently added names, newest first, each with its last price. */
export async function listRecentItems(
  database: Database,
): Promise<RecentItem[]> {
  const items = await database.execute<RecentItem>(
    "SELECT name, price, bowlsPerUnit FROM ingredients WHERE status <> 'deleted' ORDER BY rowid DESC LIMIT ?",
    [RECENT_ITEM_SCAN_LIMIT],
  );
  return deduplicateBy(items, item => item.name);
}
