import Joi from 'joi';
import { INGREDIENT_STATUSES, MEAL_KINDS } from '../../types/entities';
import {
  amountSchema,
  booleanSchema,
  bowlCountSchema,
  bowlsPerUnitSchema,
  idSchema,
  nameSchema,
  optionalNameSchema,
  pctSchema,
  plainDateSchema,
  purchaseSourceSchema,
  settingsSchema,
  storageSchema,
  timestampSchema,
  totalSchema,
} from '../../validation/fieldSchemas';
import type { Backup } from './backupFormat';

function createTableSchema(fields: Joi.SchemaMap): Joi.ArraySchema {
  return Joi.array().items(Joi.object({ id: idSchema, ...fields }));
}

/** Checks each field alone. Relations are in `backupIntegrity.ts`. */
export function createBackupSchema(
  schemaVersion: number,
): Joi.ObjectSchema<Backup> {
  return Joi.object<Backup>({
    schemaVersion: Joi.valid(schemaVersion),
    exportedAt: timestampSchema,
    purchases: createTableSchema({
      store: optionalNameSchema,
      purchasedAt: plainDateSchema,
      source: purchaseSourceSchema,
      total: totalSchema,
      createdAt: timestampSchema,
    }),
    purchaseLines: createTableSchema({
      purchaseId: idSchema,
      name: nameSchema,
      amount: amountSchema,
      ingredientId: idSchema.allow(null),
    }),
    ingredients: createTableSchema({
      name: nameSchema,
      price: amountSchema,
      isRice: booleanSchema,
      bowlsPerUnit: bowlsPerUnitSchema.allow(null),
      remainingPct: pctSchema.allow(null),
      remainingBowls: bowlCountSchema.allow(null),
      storage: storageSchema,
      addedAt: timestampSchema,
      status: Joi.valid(...INGREDIENT_STATUSES),
      purchaseLineId: idSchema.allow(null),
    }),
    meals: createTableSchema({
      kind: Joi.valid(...MEAL_KINDS),
      title: optionalNameSchema,
      eatenAt: timestampSchema,
      paid: amountSchema.allow(null),
      total: totalSchema,
    }),
    mealLines: createTableSchema({
      mealId: idSchema,
      ingredientId: idSchema,
      nameSnapshot: nameSchema,
      pct: pctSchema.positive().allow(null),
      bowls: bowlCountSchema.positive().allow(null),
      cost: amountSchema,
    }),
    settings: settingsSchema,
  });
}
