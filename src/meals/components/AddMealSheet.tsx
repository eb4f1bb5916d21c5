import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldLabel } from '../../components/FieldText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listRecentMeals } from '../../services/mealQueries';
import type { Meal } from '../../types/entities';
import type { RootNavigation } from '../../types/routes';
import { openMealForm } from '../mealNavigation';
import { MealSummaryLine } from './MealSummaryLine';

interface Props {
  isVisible: boolean;
  onClose(): void;
}

export function AddMealSheet({ isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { data: recentMeals = [] } = useDatabaseQuery(
    ['recentMeals'],
    listRecentMeals,
  );

  const handleNew = (screen: 'HomeMeal' | 'OutsideMeal'): void => {
    onClose();
    navigation.navigate(screen, {});
  };

  const handleRepeat = (meal: Meal): void => {
    onClose();
    openMealForm(navigation, meal, 'repeat');
  };

  return (
    <BottomSheet isVisible={isVisible} title={t('meal.log')} onClose={onClose}>
      <ButtonRow
        buttons={[
          {
            label: t('meal.newHome'),
            icon: 'home',
            onPress: () => handleNew('HomeMeal'),
          },
          {
            label: t('meal.newOutside'),
            icon: 'storefront',
            variant: 'accent',
            onPress: () => handleNew('OutsideMeal'),
          },
        ]}
      />
      {recentMeals.length > 0 && <FieldLabel text={t('meal.recent')} />}
      {recentMeals.map(meal => (
        <Touchable
          key={meal.id}
          testID="recent-meal"
          onPress={() => handleRepeat(meal)}
          style={layout.row}
        >
          <MealSummaryLine meal={meal} dateStyle="shortDate" />
          <Icon name="repeat" color="primary" />
        </Touchable>
      ))}
    </BottomSheet>
  );
}
