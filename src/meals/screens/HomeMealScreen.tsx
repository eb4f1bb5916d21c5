import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../components/ActionFooter';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listPickerIngredients } from '../../services/ingredientQueries';
import { getMealDetail } from '../../services/mealQueries';
import type { RootScreenProps } from '../../types/routes';
import { IngredientPicker } from '../components/IngredientPicker';
import { MealLineCard } from '../components/MealLineCard';
import { ShareSummary } from '../components/ShareSummary';
import { UnpricedNotice } from '../components/UnpricedNotice';
import {
  calculateDraftMealTotal,
  findLine,
  getShareLimit,
  type DraftLine,
} from '../mealDraft';
import { useHomeMealForm, type HomeMealFormOptions } from '../useHomeMealForm';

function HomeMealForm(options: HomeMealFormOptions): ReactElement {
  const { t } = useTranslation();
  const form = useHomeMealForm(options);
  const { lines, eatenAt } = form.values;
  // Prefilled lines come first, to be checked. Picked lines go below the picker, newest first, so that a tap never moves it.
  const isPrefilled = (line: DraftLine): boolean =>
    findLine(form.prefilledLines, line.ingredient.id) !== undefined;

  const renderLine = (line: DraftLine): ReactElement => (
    <MealLineCard
      key={line.ingredient.id}
      {...line}
      shareLimit={getShareLimit(line.ingredient, form.storedLines)}
      onChange={form.setShare}
      onRemove={form.toggleIngredient}
    />
  );

  return (
    <>
      <ScrollContent>
        <Card>
          <TextField
            label={t('meal.title')}
            placeholder={t('meal.title')}
            isLabelHidden
            isWrapping
            {...form.bindTextField('title')}
          />
          <DateField
            label={t('meal.eatenAt')}
            mode="datetime"
            value={eatenAt}
            onChange={value => form.updateValues({ eatenAt: value })}
          />
        </Card>
        {lines.filter(isPrefilled).map(renderLine)}
        <IngredientPicker
          ingredients={form.selectableIngredients}
          selectedIds={lines.map(line => line.ingredient.id)}
          onToggle={form.toggleIngredient}
        />
        {lines
          .filter(line => !isPrefilled(line))
          .reverse()
          .map(renderLine)}
        <Notice message={t('meal.shareHint')} />
      </ScrollContent>
      <ActionFooter
        total={{
          label: t('units.ingredients', { count: lines.length }),
          amount: calculateDraftMealTotal(lines),
        }}
        errorMessage={form.errorMessage}
        onAction={form.submitForm}
      >
        <UnpricedNotice lines={lines} />
        <ShareSummary lines={lines} />
      </ActionFooter>
    </>
  );
}

export function HomeMealScreen({
  route,
}: RootScreenProps<'HomeMeal'>): ReactElement {
  const { t } = useTranslation();
  const { source, addedIngredientIds } = route.params;
  const isEditing = source?.mode === 'edit';
  const query = useDatabaseQuery(['homeMealForm', source], async database => {
    const meal = source && (await getMealDetail(database, source.mealId));
    return meal === null
      ? null
      : { meal, pickerIngredients: await listPickerIngredients(database) };
  });
  return (
    <StackScreen title={t(isEditing ? 'meal.editTitle' : 'meal.newHome')}>
      <QueryContent query={query}>
        {data => (
          <HomeMealForm
            {...data}
            isEditing={isEditing}
            addedIngredientIds={addedIngredientIds}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
