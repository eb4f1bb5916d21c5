import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../components/ActionFooter';
import { AmountInput } from '../../components/AmountInput';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useClosingWrite } from '../../hooks/useClosingWrite';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useToday } from '../../hooks/useToday';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { repriceLines } from '../../meals/mealCost';
import {
  getIngredientDetail,
  type IngredientDetail,
} from '../../services/ingredientQueries';
import {
  deleteIngredient,
  updateIngredient,
} from '../../services/ingredientService';
import { STORAGE_KINDS } from '../../types/entities';
import type { RootScreenProps } from '../../types/routes';
import { FreshnessBadge } from '../components/FreshnessBadge';
import { QuantityFields } from '../components/QuantityFields';
import { calculateDaysLeft } from '../freshness';
import {
  createIngredientFormValues,
  toIngredientPayload,
  validateIngredientForm,
  type IngredientFormValues,
} from '../ingredientForm';

function IngredientForm(detail: IngredientDetail): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { ingredient, mealLines } = detail;
  const form = useValidatedForm({
    initialValues: createIngredientFormValues(ingredient),
    validateValues: values => validateIngredientForm(values, detail),
    onSubmit: saveIngredient,
  });
  const { writeAndClose, deleteAndClose, errorMessage } = useClosingWrite(form);
  const { values } = form;
  const errors = validateIngredientForm(values, detail);
  const changedMealCount =
    errors.priceText || errors.bowlsPerUnitText
      ? 0
      : repriceLines(mealLines, toIngredientPayload(values)).length;

  function saveIngredient(savedValues: IngredientFormValues): Promise<void> {
    const payload = toIngredientPayload(savedValues);
    return writeAndClose({
      write: database => updateIngredient(database, ingredient.id, payload),
      successMessage: t(
        payload.remainingShare === 0
          ? 'ingredient.markedUsedUp'
          : 'common.saved',
      ),
    });
  }

  // Other edits are saved with it; submitting an invalid form shows their errors.
  const handleMarkUsedUp = (): Promise<void> =>
    Object.values(errors).some(Boolean)
      ? form.submitForm()
      : saveIngredient({ ...values, remainingText: '0' });

  const handleDelete = (): Promise<void> =>
    deleteAndClose(
      {
        title: t('ingredient.deleteTitle'),
        message: t('ingredient.deleteMessage'),
      },
      database => deleteIngredient(database, ingredient.id),
    );

  return (
    <>
      <ScrollContent>
        <Card style={layout.stack}>
          <TextField
            label={t('ingredient.name')}
            isWrapping
            {...form.bindTextField('name')}
          />
          <AmountInput
            label={t('ingredient.price')}
            placeholder="0"
            {...form.bindTextField('priceText')}
          />
          <ChoiceField
            label={t('ingredient.storage')}
            options={STORAGE_KINDS}
            value={values.storage}
            getOptionLabel={storage => t(`storage.${storage}`)}
            onChange={storage => form.updateValues({ storage })}
          />
          {ingredient.status === 'active' && (
            <FreshnessBadge
              daysLeft={calculateDaysLeft(
                { ...values, addedAt: ingredient.addedAt },
                today,
              )}
            />
          )}
        </Card>
        <QuantityFields form={form} {...detail} />
        {ingredient.status === 'usedUp' && (
          <Notice message={t('ingredient.usedUpHint')} />
        )}
        <ButtonRow
          buttons={[
            {
              label: t('ingredient.markUsedUp'),
              icon: 'checkmark-done',
              variant: 'secondary',
              isDisabled: ingredient.status === 'usedUp',
              onPress: handleMarkUsedUp,
            },
            {
              label: t('common.delete'),
              icon: 'trash-outline',
              variant: 'danger',
              onPress: handleDelete,
            },
          ]}
        />
      </ScrollContent>
      <ActionFooter
        onAction={form.submitForm}
        errorMessage={form.errorSummary ?? errorMessage}
      >
        {changedMealCount > 0 && (
          <Notice
            tone="warning"
            message={t('ingredient.changedMeals', { count: changedMealCount })}
          />
        )}
      </ActionFooter>
    </>
  );
}

export function IngredientEditScreen({
  route,
}: RootScreenProps<'IngredientEdit'>): ReactElement {
  const { t } = useTranslation();
  const { ingredientId } = route.params;
  const query = useDatabaseQuery(['ingredient', ingredientId], database =>
    getIngredientDetail(database, ingredientId),
  );
  return (
    <StackScreen title={t('ingredient.title')}>
      <QueryContent query={query}>
        {detail => <IngredientForm {...detail} />}
      </QueryContent>
    </StackScreen>
  );
}
