import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, RoundIcon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { SummaryLine } from '../../components/SummaryLine';
import { spacing } from '../../theme';
import type { RootNavigation } from '../../types/routes';
import type { RecipeMatch } from '../recipeMatcher';
import { useRecipeMatches } from '../useRecipeMatches';

/** Indexed by the number of missing ingredients; the last group takes the rest. */
const DISH_GROUPS = [
  { key: 'ready', icon: 'checkmark', tone: 'success' },
  { key: 'missingOne', icon: 'cart-outline', tone: 'primary' },
  { key: 'missingMany', icon: 'cart-outline', tone: 'neutral' },
] as const;

function getDishGroup({
  missingCount,
}: RecipeMatch): (typeof DISH_GROUPS)[number] {
  return DISH_GROUPS[Math.min(missingCount, DISH_GROUPS.length - 1)];
}

const DishCard = memo(({ dish }: { dish: RecipeMatch }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { icon, tone } = getDishGroup(dish);
  const isReady = dish.missingCount === 0;
  const names = dish.ingredients
    .filter(({ isAvailable }) => isAvailable === isReady)
    .map(({ name }) => name)
    .join(', ');
  return (
    <Card
      testID="dish-card"
      style={[layout.row, layout.stack, layout.listItem]}
      onPress={() => navigation.navigate('DishDetail', { recipeId: dish.id })}
    >
      <RoundIcon name={icon} tone={tone} />
      <SummaryLine
        title={dish.name}
        caption={isReady ? names : t('cook.missingNames', { names })}
      />
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
});

export function CookScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const query = useRecipeMatches();

  const noMatchNotice = (
    <View style={styles.notice}>
      <Notice
        message={t('cook.noIngredients')}
        onPress={() => navigation.navigate('AddPurchase')}
      />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Cook')} />
      <QueryContent query={query}>
        {dishes => (
          <SectionList
            sections={DISH_GROUPS.map(group => ({
              key: group.key,
              data: dishes.filter(dish => getDishGroup(dish) === group),
            })).filter(section => section.data.length > 0)}
            renderSectionHeader={({ section }) => (
              <SectionHeading text={t(`cook.${section.key}`)} />
            )}
            renderItem={({ item }) => <DishCard dish={item} />}
            ListHeaderComponent={
              dishes.every(
                dish => dish.missingCount === dish.ingredients.length,
              )
                ? noMatchNotice
                : null
            }
            stickySectionHeadersEnabled={false}
            windowSize={5}
            contentContainerStyle={[layout.list, layout.sectionedList]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.md } });
