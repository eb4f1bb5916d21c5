import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deduplicateBy } from '../collections';
import { getCurrentTimestamp } from '../dates';
import { formatFieldError, formatWon } from '../formatting';
import { useClosingWrite } from '../hooks/useClosingWrite';
import { useLatestCallback } from '../hooks/useLatestCallback';
import {
  useValidatedForm,
  type FieldErrors,
  type ValidatedForm,
} from '../hooks/useValidatedForm';
import type { PickerIngredient } from '../services/ingredientQueries';
import type { MealDetail } from '../services/mealQueries';
import { saveHomeMeal } from '../services/mealService';
import type { Ingredient, Timestamp } from '../types/entities';
import type { RootScreenProps } from '../types/routes';
import { validateOptionalNameText } from '../validation/typedInput';
import {
  calculateDraftMealTotal,
  createPickedLine,
  createRepeatLines,
  findLine,
  getShareLimit,
  toDraftLine,
  type DraftLine,
} from './mealDraft';
import { closeMealForm } from './mealNavigation';

export interface HomeMealFormOptions {
  pickerIngredients: PickerIngredient[];
  /** The meal to edit or to repeat. */
  meal: MealDetail | undefined;
  isEditing: boolean;
  /** Ingredients that were just bought for this meal. */
  addedIngredientIds: string[] | undefined;
}

interface HomeMealValues {
  title: string;
  eatenAt: Timestamp;
  lines: DraftLine[];
}

interface HomeMealForm extends ValidatedForm<HomeMealValues> {
  /** The saved lines of the meal being edited, or none. */
  storedLines: DraftLine[];
  prefilledLines: DraftLine[];
  /** Active ingredients, and those that the meal being edited used up. */
  selectableIngredients: Ingredient[];
  errorMessage: string | null;
  toggleIngredient(ingredientId: string): void;
  setShare(ingredientId: string, share: number): void;
}

function validateValues(
  { title, lines }: HomeMealValues,
  storedLines: DraftLine[],
): FieldErrors<HomeMealValues> {
  const hasShortage = lines.some(
    line => line.share > getShareLimit(line.ingredient, storedLines),
  );
  return {
    title: validateOptionalNameText(title),
    ...(lines.length === 0 && { lines: 'ingredientRequired' }),
    ...(hasShortage && { lines: 'shareExceeded' }),
  };
}

export function useHomeMealForm({
  pickerIngredients,
  meal,
  isEditing,
  addedIngredientIds,
}: HomeMealFormOptions): HomeMealForm {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'HomeMeal'>['navigation']>();
  const editedMeal = isEditing ? meal : undefined;
  const storedLines = editedMeal?.lines.map(toDraftLine) ?? [];
  const [initialValues] = useState<HomeMealValues>(() => ({
    title: meal?.title ?? '',
    eatenAt: editedMeal?.eatenAt ?? getCurrentTimestamp(),
    lines: editedMeal
      ? storedLines
      : createRepeatLines(meal?.lines ?? [], pickerIngredients),
  }));
  const form = useValidatedForm({
    initialValues,
    validateValues: values => validateValues(values, storedLines),
    onSubmit: (values): Promise<void> => {
      const lines = values.lines.map(({ ingredient, share }) => ({
        ingredientId: ingredient.id,
        share,
      }));
      return writeAndClose({
        write: database =>
          saveHomeMeal(database, { ...values, lines }, editedMeal?.id),
        successMessage: t('meal.saved', {
          amount: formatWon(t, calculateDraftMealTotal(values.lines)),
        }),
        closeScreen: () => closeMealForm(navigation, isEditing),
      });
    },
  });
  const { writeAndClose, errorMessage } = useClosingWrite(form);
  const { lines } = form.values;

  // The ids arrive before the picker's query has the new rows.
  useEffect(() => {
    const addedLines = pickerIngredients
      .filter(
        ({ id }) => addedIngredientIds?.includes(id) && !findLine(lines, id),
      )
      .map(createPickedLine);
    if (addedLines.length > 0) {
      navigation.setParams({ addedIngredientIds: undefined });
      form.updateValues({ lines: [...lines, ...addedLines] });
    }
  });

  const selectableIngredients = deduplicateBy(
    [...storedLines.map(line => line.ingredient), ...pickerIngredients],
    ingredient => ingredient.id,
  );

  const toggleIngredient = useLatestCallback((ingredientId: string) => {
    const ingredient = pickerIngredients.find(({ id }) => id === ingredientId);
    const newLine =
      findLine(storedLines, ingredientId) ??
      (ingredient && createPickedLine(ingredient));
    form.updateValues({
      lines:
        newLine && !findLine(lines, ingredientId)
          ? [...lines, newLine]
          : lines.filter(line => line.ingredient.id !== ingredientId),
    });
  });

  const setShare = useLatestCallback((ingredientId: string, share: number) => {
    form.updateValues({
      lines: lines.map(line =>
        line.ingredient.id === ingredientId ? { ...line, share } : line,
      ),
    });
  });

  return {
    ...form,
    storedLines,
    prefilledLines: initialValues.lines,
    selectableIngredients,
    errorMessage:
      formatFieldError(t, form.errors.lines) ??
      form.errorSummary ??
      errorMessage,
    toggleIngredient,
    setShare,
  };
}
