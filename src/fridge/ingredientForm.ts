import { formatAmountText } from '../formatting';
import type { FieldErrors } from '../hooks/useValidatedForm';
import type { IngredientDetail } from '../services/ingredientQueries';
import type { IngredientPayload } from '../services/ingredientService';
import type { Ingredient, StorageKind } from '../types/entities';
import { bowlCountSchema } from '../validation/fieldSchemas';
import {
  parseAmountText,
  parseBowlText,
  validateAmountText,
  validateBowlText,
  validateNameText,
  type FieldError,
} from '../validation/typedInput';
import { isBelowEatenBowls } from './ingredientShares';

export interface IngredientFormValues {
  name: string;
  priceText: string;
  isRice: boolean;
  bowlsPerUnitText: string;
  /** Bowls or percent. Null until the user sets it; it then follows the other fields. */
  remainingText: string | null;
  storage: StorageKind;
}

export function createIngredientFormValues({
  name,
  price,
  isRice,
  bowlsPerUnit,
  storage,
}: Ingredient): IngredientFormValues {
  return {
    name,
    priceText: formatAmountText(price),
    isRice,
    bowlsPerUnitText: String(bowlsPerUnit ?? ''),
    remainingText: null,
    storage,
  };
}

export function toIngredientPayload(
  values: IngredientFormValues,
): IngredientPayload {
  return {
    name: values.name,
    price: parseAmountText(values.priceText),
    bowlsPerUnit: values.isRice ? parseBowlText(values.bowlsPerUnitText) : null,
    remainingShare:
      values.remainingText === null
        ? null
        : parseBowlText(values.remainingText),
    storage: values.storage,
  };
}

function validateRemainingBowls({
  remainingText,
  bowlsPerUnitText,
}: IngredientFormValues): FieldError | undefined {
  if (remainingText === null) {
    return undefined;
  }
  return parseBowlText(remainingText) > parseBowlText(bowlsPerUnitText)
    ? 'bowlsAboveTotal'
    : validateBowlText(remainingText, bowlCountSchema);
}

export function validateIngredientForm(
  values: IngredientFormValues,
  { ingredient, mealLines }: IngredientDetail,
): FieldErrors<IngredientFormValues> {
  const isBelowEaten = isBelowEatenBowls(
    ingredient,
    mealLines,
    parseBowlText(values.bowlsPerUnitText),
  );
  return {
    name: validateNameText(values.name),
    priceText: validateAmountText(values.priceText),
    ...(values.isRice && {
      bowlsPerUnitText:
        validateBowlText(values.bowlsPerUnitText) ??
        (isBelowEaten ? 'bowlsBelowEaten' : undefined),
      remainingText: validateRemainingBowls(values),
    }),
  };
}
