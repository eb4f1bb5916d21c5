import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../components/ActionFooter';
import { AppText } from '../../components/AppText';
import { BillRow, BillTotal } from '../../components/BillRow';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { FieldHint } from '../../components/FieldText';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import {
  formatDate,
  formatPrice,
  formatShare,
  formatWon,
  joinCaption,
} from '../../formatting';
import { getLineShare } from '../../fridge/ingredientShares';
import { useClosingWrite } from '../../hooks/useClosingWrite';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  getMealDetail,
  type MealDetail,
  type MealDetailLine,
} from '../../services/mealQueries';
import { deleteMeal } from '../../services/mealService';
import type { RootScreenProps } from '../../types/routes';
import { MealKindBadge } from '../components/MealKindBadge';
import { UnpricedNotice } from '../components/UnpricedNotice';
import { openMealForm } from '../mealNavigation';

export function MealDetailScreen({
  navigation,
  route,
}: RootScreenProps<'MealDetail'>): ReactElement {
  const { t } = useTranslation();
  const { mealId } = route.params;
  const { deleteAndClose, errorMessage } = useClosingWrite();
  const query = useDatabaseQuery(['meal', mealId], database =>
    getMealDetail(database, mealId),
  );

  const handleDelete = ({ kind }: MealDetail): Promise<void> =>
    deleteAndClose(
      {
        title: t('meal.deleteTitle'),
        message: t(
          kind === 'home'
            ? 'meal.deleteHomeMessage'
            : 'meal.deleteOutsideMessage',
        ),
      },
      database => deleteMeal(database, mealId),
    );

  const renderLine = (line: MealDetailLine): ReactElement => {
    const { id: ingredientId, price, isRice, status } = line.ingredient;
    return (
      <BillRow
        key={line.id}
        title={line.nameSnapshot}
        caption={joinCaption(
          formatShare(t, isRice, getLineShare(line)),
          status === 'deleted' && t('shares.deleted'),
        )}
        value={formatPrice(t, price, line.cost)}
        onPress={
          status === 'deleted'
            ? undefined
            : () => navigation.navigate('IngredientEdit', { ingredientId })
        }
      />
    );
  };

  return (
    <StackScreen title={t('meal.detailTitle')}>
      <QueryContent query={query}>
        {meal => (
          <>
            <ScrollContent>
              <Card>
                <MealKindBadge kind={meal.kind} />
                <AppText variant="heading">
                  {meal.title ?? t(`untitledMeals.${meal.kind}`)}
                </AppText>
                <FieldHint text={formatDate(t, meal.eatenAt, 'dateTime')} />
              </Card>
              <Card>
                {meal.lines.map(renderLine)}
                {meal.paid !== null && (
                  <BillRow
                    title={t('meal.paid')}
                    value={formatWon(t, meal.paid)}
                  />
                )}
                <BillTotal amount={meal.total} />
              </Card>
              <UnpricedNotice lines={meal.lines} />
              {meal.kind === 'home' && (
                <FieldHint text={t('ingredient.correctionHint')} />
              )}
              <ButtonRow
                buttons={[
                  {
                    label: t('common.edit'),
                    icon: 'create-outline',
                    variant: 'secondary',
                    onPress: () => openMealForm(navigation, meal, 'edit'),
                  },
                  {
                    label: t('common.delete'),
                    icon: 'trash-outline',
                    variant: 'danger',
                    onPress: () => handleDelete(meal),
                  },
                ]}
              />
            </ScrollContent>
            <ActionFooter
              actionLabel={t('meal.logAgain')}
              onAction={() => openMealForm(navigation, meal, 'repeat')}
              errorMessage={errorMessage}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
