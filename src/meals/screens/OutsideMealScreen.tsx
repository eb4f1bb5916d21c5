import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ActionFooter } from '../../components/ActionFooter';
import { AmountInput } from '../../components/AmountInput';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { DateField } from '../../components/DateField';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { SuggestionChips } from '../../components/SuggestionChips';
import { TextField } from '../../components/TextField';
import { getCurrentTimestamp } from '../../dates';
import { formatNumber, formatWon } from '../../formatting';
import { useClosingWrite } from '../../hooks/useClosingWrite';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import {
  getMealDetail,
  listRecentRestaurants,
  type RecentRestaurant,
} from '../../services/mealQueries';
import { saveOutsideMeal } from '../../services/mealService';
import {
  OUTSIDE_MEAL_KINDS,
  type Meal,
  type OutsideMealKind,
  type Timestamp,
} from '../../types/entities';
import type { RootNavigation, RootScreenProps } from '../../types/routes';
import {
  isBlank,
  parseAmountText,
  validateAmountText,
  validateOptionalNameText,
} from '../../validation/typedInput';
import { closeMealForm } from '../mealNavigation';

interface OutsideMealValues {
  kind: OutsideMealKind;
  title: string;
  paidText: string;
  eatenAt: Timestamp;
}

interface FormProps {
  /** The meal to edit or to repeat. */
  meal: Meal | undefined;
  isEditing: boolean;
  restaurants: RecentRestaurant[];
}

function OutsideMealForm({
  meal,
  isEditing,
  restaurants,
}: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const amountInput = useRef<TextInput>(null);
  const editedMeal = isEditing ? meal : undefined;
  const form = useValidatedForm<OutsideMealValues>({
    initialValues: {
      kind: meal?.kind === 'delivery' ? 'delivery' : 'out',
      title: meal?.title ?? '',
      paidText: meal ? formatNumber(meal.total) : '',
      eatenAt: editedMeal?.eatenAt ?? getCurrentTimestamp(),
    },
    validateValues: ({ title, paidText }) => ({
      title: validateOptionalNameText(title),
      paidText: isBlank(paidText)
        ? 'amountRequired'
        : validateAmountText(paidText),
    }),
    onSubmit: ({ paidText, ...fields }): Promise<void> => {
      const paid = parseAmountText(paidText);
      return writeAndClose({
        write: database =>
          saveOutsideMeal(database, { ...fields, paid }, editedMeal?.id),
        successMessage: t('meal.saved', { amount: formatWon(t, paid) }),
        closeScreen: () => closeMealForm(navigation, isEditing),
      });
    },
  });
  const { writeAndClose, errorMessage } = useClosingWrite(form);
  const { values } = form;

  return (
    <>
      <ScrollContent>
        <Card style={layout.stack}>
          <ChoiceField
            label={t('meal.kind')}
            options={OUTSIDE_MEAL_KINDS}
            value={values.kind}
            getOptionLabel={kind => t(`mealGroups.${kind}`)}
            onChange={kind => form.updateValues({ kind })}
          />
          <TextField
            label={t('meal.restaurant')}
            placeholder={t('common.optional')}
            isWrapping
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => amountInput.current?.focus()}
            {...form.bindTextField('title')}
          />
          <SuggestionChips
            suggestions={restaurants}
            typedName={values.title}
            onSelect={({ name, kind, price }) =>
              form.updateValues({
                title: name,
                kind,
                paidText: formatNumber(price),
              })
            }
          />
          <AmountInput
            ref={amountInput}
            label={t('meal.paid')}
            {...form.bindTextField('paidText')}
          />
          <DateField
            label={t('meal.eatenAt')}
            mode="datetime"
            value={values.eatenAt}
            onChange={eatenAt => form.updateValues({ eatenAt })}
          />
        </Card>
        <Notice message={t('meal.paidHint')} />
      </ScrollContent>
      <ActionFooter
        onAction={form.submitForm}
        errorMessage={form.errorSummary ?? errorMessage}
      />
    </>
  );
}

export function OutsideMealScreen({
  route,
}: RootScreenProps<'OutsideMeal'>): ReactElement {
  const { t } = useTranslation();
  const { source } = route.params;
  const isEditing = source?.mode === 'edit';
  const query = useDatabaseQuery(
    ['outsideMealForm', source],
    async database => {
      const meal = source && (await getMealDetail(database, source.mealId));
      return meal === null
        ? null
        : { meal, restaurants: await listRecentRestaurants(database) };
    },
  );
  return (
    <StackScreen title={t(isEditing ? 'meal.editTitle' : 'meal.newOutside')}>
      <QueryContent query={query}>
        {data => <OutsideMealForm {...data} isEditing={isEditing} />}
      </QueryContent>
    </StackScreen>
  );
}
