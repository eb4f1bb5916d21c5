import type Joi from 'joi';
import { removeInvisibleCharacters } from '../names';
import {
  amountSchema,
  bowlsPerUnitSchema,
  nameSchema,
  optionalNameSchema,
} from './fieldSchemas';

/** A key under `fieldErrors` in the locale files. */
export type FieldError =
  | 'nameRequired'
  | 'nameTooLong'
  | 'amountRequired'
  | 'amountNotNumber'
  | 'amountNotInteger'
  | 'amountNegative'
  | 'amountTooLarge'
  | 'discountTooLarge'
  | 'bowlsNotNumber'
  | 'bowlsOutOfRange'
  | 'bowlsNotHalves'
  | 'bowlsAboveTotal'
  | 'bowlsBelowEaten'
  | 'ingredientRequired'
  | 'shareExceeded';

type ErrorsByJoiType = Record<string, FieldError>;

const NAME_ERRORS: ErrorsByJoiType = {
  'string.empty': 'nameRequired',
  'string.max': 'nameTooLong',
};
const AMOUNT_ERRORS: ErrorsByJoiType = {
  'number.base': 'amountNotNumber',
  'number.integer': 'amountNotInteger',
  'number.min': 'amountNegative',
  'number.max': 'amountTooLarge',
  'number.infinity': 'amountTooLarge',
};
const BOWL_ERRORS: ErrorsByJoiType = {
  'number.base': 'bowlsNotNumber',
  'number.min': 'bowlsOutOfRange',
  'number.max': 'bowlsOutOfRange',
  'number.infinity': 'bowlsOutOfRange',
  'number.multiple': 'bowlsNotHalves',
};

// Korean keyboards send a backslash for the won sign.
const CURRENCY_PATTERN = /^(₩|\\|krw)|(원|won|krw)$/gi;
// Any comma is a separator, because editing `70,000` leaves `70,00`.
// Separators cannot be mixed: `7,000.500` is not 7,000,500.
const INTEGER_PATTERN =
  /^-?(,?\d[\d,]*|[1-9]\d{0,2}((, ?\d{3})+|(\. ?\d{3})+|( \d{3})+))$/;
// `7.00` is not 7: it is more likely an incomplete `7.000`.
const FRACTION_PATTERN = /^-?\d*\.0*[1-9]\d*$/;
const BOWL_UNIT_PATTERN = /\s*(공기|bowls?)$/i;
const GROUPED_BOWLS_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

function normalizeNumberText(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFKC').trim();
}

/** Returns 0 for blank text and NaN for text that is not a number. */
export function parseAmountText(text: string): number {
  if (isBlank(text)) {
    return 0;
  }
  const digits = normalizeNumberText(text).replace(CURRENCY_PATTERN, '').trim();
  if (INTEGER_PATTERN.test(digits)) {
    return Number(digits.replace(/[,. ]/g, ''));
  }
  return FRACTION_PATTERN.test(digits) ? Number(digits) : NaN;
}

/** Returns NaN for text that is not a number. Some decimal keypads have only a comma. */
export function parseBowlText(text: string): number {
  const countText = normalizeNumberText(text).replace(BOWL_UNIT_PATTERN, '');
  const digits = GROUPED_BOWLS_PATTERN.test(countText)
    ? countText.replace(/,/g, '')
    : countText.replace(',', '.');
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

function findFieldError(
  schema: Joi.Schema,
  value: unknown,
  errors: ErrorsByJoiType,
): FieldError | undefined {
  const { error } = schema.validate(value);
  return error && errors[error.details[0].type];
}

export function validateNameText(text: string): FieldError | undefined {
  return findFieldError(nameSchema, text, NAME_ERRORS);
}

export function validateOptionalNameText(text: string): FieldError | undefined {
  return findFieldError(optionalNameSchema, text, NAME_ERRORS);
}

export function validateAmountText(text: string): FieldError | undefined {
  return findFieldError(amountSchema, parseAmountText(text), AMOUNT_ERRORS);
}

export function validateBowlText(
  text: string,
  schema: Joi.Schema = bowlsPerUnitSchema,
): FieldError | undefined {
  return findFieldError(schema, parseBowlText(text), BOWL_ERRORS);
}
