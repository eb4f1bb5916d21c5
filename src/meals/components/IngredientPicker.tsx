import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../collections';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldHint, FieldLabel } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { SearchBox } from '../../components/SearchBox';
import { TextButton } from '../../components/TextButton';
import {
  formatDate,
  formatRemainingShare,
  joinCaption,
} from '../../formatting';
import { getRemainingShare } from '../../fridge/ingredientShares';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { normalizeName } from '../../ingredientMatcher';
import { createNameFilter } from '../../nameSearch';
import { spacing } from '../../theme';
import type { Ingredient } from '../../types/entities';
import type { RootNavigation } from '../../types/routes';

interface ChipProps {
  ingredient: Ingredient;
  hasDuplicateName: boolean;
  isSelected: boolean;
  onToggle(ingredientId: string): void;
}

// The icon is present in both states, so that a tap never moves the other chips.
const IngredientChip = memo(
  ({
    ingredient,
    hasDuplicateName,
    isSelected,
    onToggle,
  }: ChipProps): ReactElement => {
    const { t } = useTranslation();
    const { id, name, isRice, addedAt } = ingredient;
    return (
      <Chip
        role="checkbox"
        label={name}
        detail={
          hasDuplicateName
            ? joinCaption(
                formatDate(t, addedAt, 'shortDate'),
                formatRemainingShare(t, isRice, getRemainingShare(ingredient)),
              )
            : undefined
        }
        icon={isSelected ? 'checkmark' : 'add'}
        isSelected={isSelected}
        onPress={() => onToggle(id)}
      />
    );
  },
);

interface Props {
  ingredients: readonly Ingredient[];
  selectedIds: readonly string[];
  onToggle(ingredientId: string): void;
}

const COLLAPSED_CHIP_COUNT = 10;

export function IngredientPicker({
  ingredients,
  selectedIds,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const matchesName = createNameFilter(searchText);
  const matches = ingredients.filter(({ name }) => matchesName(name));
  const matchesByName = groupBy(matches, ({ name }) => normalizeName(name));

  const handleToggle = useLatestCallback((ingredientId: string) => {
    setSearchText('');
    onToggle(ingredientId);
  });

  const handleAddNew = (): void => {
    setSearchText('');
    navigation.navigate('AddPurchase', { nameForMeal: searchText });
  };

  return (
    <Card testID="ingredient-picker" style={styles.card}>
      <FieldLabel text={t('picker.title')} />
      <SearchBox value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 && (
        <FieldHint
          text={
            searchText === ''
              ? t('picker.emptyFridge')
              : t('search.noMatch', { searchText })
          }
        />
      )}
      <View style={layout.wrapRow}>
        {matches
          .slice(0, isExpanded ? undefined : COLLAPSED_CHIP_COUNT)
          .map(ingredient => (
            <IngredientChip
              key={ingredient.id}
              ingredient={ingredient}
              hasDuplicateName={
                matchesByName.get(normalizeName(ingredient.name))?.length !== 1
              }
              isSelected={selectedIds.includes(ingredient.id)}
              onToggle={handleToggle}
            />
          ))}
      </View>
      <View style={layout.splitRow}>
        <TextButton
          icon="add-circle-outline"
          label={t('picker.addNew')}
          onPress={handleAddNew}
        />
        {matches.length > COLLAPSED_CHIP_COUNT && (
          <TextButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded
                ? t('picker.showFewer')
                : t('picker.showAll', { ingredientCount: matches.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs, gap: spacing.xs },
});
