import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { loadNextPage, usePagedQuery } from '../../hooks/useDatabaseQuery';
import { useToday } from '../../hooks/useToday';
import { createNameFilter } from '../../nameSearch';
import { listUsedUpIngredients } from '../../services/ingredientQueries';
import type { Ingredient } from '../../types/entities';
import { IngredientCard } from './IngredientCard';
import { UsedUpToggle } from './UsedUpToggle';

interface Props {
  activeIngredients: Ingredient[];
  hasUsedUp: boolean;
  searchText: string;
  onAdd(): void;
}

const TOGGLE_ITEM = { id: 'usedUpToggle' };

export const IngredientList = memo(
  ({
    activeIngredients,
    hasUsedUp,
    searchText,
    onAdd,
  }: Props): ReactElement => {
    const { t } = useTranslation();
    const today = useToday();
    const [isExpanded, setIsExpanded] = useState(false);
    const usedUpQuery = usePagedQuery(
      ['usedUpIngredients', searchText],
      (database, offset) => listUsedUpIngredients(database, searchText, offset),
      isExpanded,
    );

    const matchesName = createNameFilter(searchText);
    const matches = activeIngredients.filter(({ name }) => matchesName(name));
    const items: (Ingredient | typeof TOGGLE_ITEM)[] = [
      ...matches,
      ...(hasUsedUp ? [TOGGLE_ITEM] : []),
      ...(isExpanded ? (usedUpQuery.data ?? []) : []),
    ];

    const renderEmptyState = (): ReactElement => (
      <EmptyState
        icon={searchText === '' ? 'basket-outline' : 'search-outline'}
        message={
          searchText === ''
            ? t('fridge.empty')
            : t('search.noMatch', { searchText })
        }
      >
        <Button
          icon="receipt-outline"
          label={t('fridge.addGroceries')}
          onPress={onAdd}
        />
      </EmptyState>
    );

    const renderPagingControl = (): ReactElement | null => {
      if (usedUpQuery.isError) {
        return (
          <Notice
            tone="danger"
            message={t('errors.loadFailed')}
            onPress={() => usedUpQuery.refetch()}
          />
        );
      }
      return usedUpQuery.hasNextPage ? (
        <Button
          variant="neutral"
          label={t('fridge.showOlder')}
          onPress={() => loadNextPage(usedUpQuery)}
        />
      ) : null;
    };

    return (
      <FlatList
        // A new search starts at the top and renders only the first screen of cards.
        key={searchText}
        data={items}
        renderItem={({ item }) =>
          'name' in item ? (
            <IngredientCard ingredient={item} today={today} />
          ) : (
            <UsedUpToggle isExpanded={isExpanded} onChange={setIsExpanded} />
          )
        }
        ListHeaderComponent={matches.length === 0 ? renderEmptyState() : null}
        ListHeaderComponentStyle={!isExpanded && layout.grow}
        ListFooterComponent={isExpanded ? renderPagingControl() : null}
        initialNumToRender={6}
        // Small batches leave room for the next keystroke.
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.list, layout.aboveFloatingButton]}
      />
    );
  },
);
