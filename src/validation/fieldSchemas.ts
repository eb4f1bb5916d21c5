import Joi from 'joi';
import { isCalendarDate } from '../dates';
import {
  BOWL_STEP,
  FULL_PCT,
  MAX_AMOUNT,
  MAX_BOWL_COUNT,
  MAX_BOWLS_PER_KG,
  MAX_NAME_LENGTH,
  MIN_BOWLS_PER_KG,
  PCT_STEP,
} from '../limits';
import { cleanName, countCodePoints } from '../names';
import {
  PURCHASE_SOURCES,
  STORAGE_KINDS,
  type Settings,
} from '../types/entities';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-][01]\d:[0-5]\d)$/;

function createNameSchema(isRequired: boolean): Joi.StringSchema {
  return Joi.string()
    .min(0)
    .custom((text: string, helpers) => {
      const name = cleanName(text);
      if (name === '') {
        return isRequired ? helpers.error('string.empty') : null;
      }
      return countCodePoints(name) > MAX_NAME_LENGTH
        ? helpers.error('string.max', { limit: MAX_NAME_LENGTH })
        : name;
    });
}

function createDateSchema(pattern: RegExp): Joi.StringSchema {
  return Joi.string()
    .pattern(pattern)
    .custom((text: string, helpers) => {
      const [year, month, day] = text.split(/[-T]/, 3).map(Number);
      return isCalendarDate(year, month, day)
        ? text
        : helpers.error('any.invalid');
    });
}

const numberSchema = Joi.number().strict().unsafe();

export const idSchema = Joi.string().pattern(/^[!-~]{1,64}$/);
export const booleanSchema = Joi.boolean().strict();
export const nameSchema = createNameSchema(true);
/** Blank text becomes null. */
export const optionalNameSchema = createNameSchema(false).allow(null);
export const plainDateSchema = createDateSchema(DATE_PATTERN);
export const timestampSchema = createDateSchema(TIMESTAMP_PATTERN);
export const totalSchema = numberSchema.min(0).integer();
export const amountSchema = totalSchema.max(MAX_AMOUNT);
export const pctSchema = numberSchema.min(0).max(FULL_PCT).multiple(PCT_STEP);
export const bowlCountSchema = numberSchema
  .min(0)
  .max(MAX_BOWL_COUNT)
  .multiple(BOWL_STEP);
export const bowlsPerUnitSchema = bowlCountSchema.min(BOWL_STEP);
export const storageSchema = Joi.valid(...STORAGE_KINDS);
export const purchaseSourceSchema = Joi.valid(...PURCHASE_SOURCES);

export const settingsSchema = Joi.object<Settings>({
  riceBowlsPerKg: bowlCountSchema.min(MIN_BOWLS_PER_KG).max(MAX_BOWLS_PER_KG),
  remindersOn: booleanSchema,
});

/** A share is a bowl count for rice and a percentage otherwise. */
export function getShareSchema(isRice: boolean): Joi.NumberSchema {
  return isRice ? bowlCountSchema : pctSchema;
}

/** Returns `value` with cleaned names, or throws `Joi.ValidationError`. Every key is required. */
export function validateValue<Value>(schema: Joi.Schema, value: Value): Value {
  const result = schema.validate(value, { presence: 'required' });
  if (result.error) {
    throw result.error;
  }
  return result.value;
}
