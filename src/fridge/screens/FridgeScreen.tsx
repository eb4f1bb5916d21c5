import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchBox } from '../../components/SearchBox';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTabPreloading } from '../../hooks/useTabPreloading';
import {
  hasUsedUpIngredients,
  listActiveIngredients,
} from '../../services/ingredientQueries';
import type { RootNavigation } from '../../types/routes';
import { IngredientList } from '../components/IngredientList';

export function FridgeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [searchText, setSearchText] = useState('');
  const query = useDatabaseQuery(['fridge'], async database => ({
    activeIngredients: await listActiveIngredients(database),
    hasUsedUp: await hasUsedUpIngredients(database),
  }));
  useTabPreloading(query.isSuccess);

  const handleAdd = useCallback(() => {
    // A leftover search would hide the new ingredients.
    setSearchText('');
    navigation.navigate('AddPurchase');
  }, [navigation]);

  return (
    <Screen>
      <ScreenHeader title={t('tabs.Fridge')}>
        <SearchBox value={searchText} onChangeText={setSearchText} />
      </ScreenHeader>
      <QueryContent query={query}>
        {fridge => (
          <IngredientList
            {...fridge}
            searchText={searchText.trim()}
            onAdd={handleAdd}
          />
        )}
      </QueryContent>
      <FloatingButton label={t('purchase.addTitle')} onPress={handleAdd} />
    </Screen>
  );
}
