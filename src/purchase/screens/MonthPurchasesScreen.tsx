import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { QueryContent } from '../../components/QueryContent';
import { StackScreen } from '../../components/Screen';
import { SummaryLine } from '../../components/SummaryLine';
import { formatDate, formatWon, joinCaption } from '../../formatting';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  listPurchases,
  type PurchaseSummary,
} from '../../services/purchaseService';
import type { RootScreenProps } from '../../types/routes';

export function MonthPurchasesScreen({
  navigation,
  route,
}: RootScreenProps<'MonthPurchases'>): ReactElement {
  const { t } = useTranslation();
  const { month } = route.params;
  const query = useDatabaseQuery(['purchases', month], database =>
    listPurchases(database, month),
  );

  const renderPurchase: ListRenderItem<PurchaseSummary> = ({ item }) => (
    <Card
      testID="purchase-card"
      style={layout.listItem}
      onPress={() =>
        navigation.navigate('PurchaseDetail', { purchaseId: item.id })
      }
    >
      <View style={layout.row}>
        <SummaryLine
          title={item.store ?? t('purchase.unnamed')}
          caption={joinCaption(
            formatDate(t, item.purchasedAt, 'shortDate'),
            t(`purchaseSources.${item.source}`),
          )}
          value={formatWon(t, item.total)}
        />
      </View>
      <AppText variant="small" numberOfLines={2}>
        {item.lineNames}
      </AppText>
    </Card>
  );

  return (
    <StackScreen
      title={joinCaption(
        t('compare.groceries'),
        formatDate(t, month, 'shortMonth'),
      )}
    >
      <QueryContent query={query}>
        {purchases => (
          <FlatList
            data={purchases}
            renderItem={renderPurchase}
            ListEmptyComponent={
              <EmptyState
                icon="receipt-outline"
                message={t('purchase.emptyMonth')}
              >
                <Button
                  label={t('fridge.addGroceries')}
                  onPress={() => navigation.navigate('AddPurchase')}
                />
              </EmptyState>
            }
            contentContainerStyle={layout.list}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
