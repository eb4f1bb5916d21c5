import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BillRow, BillTotal } from '../../components/BillRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldErrorText, FieldHint } from '../../components/FieldText';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { useConfirmation } from '../../context/ConfirmationContext';
import { formatDate, formatPrice, joinCaption } from '../../formatting';
import { useClosingWrite } from '../../hooks/useClosingWrite';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import {
  deletePurchase,
  getPurchaseDetail,
} from '../../services/purchaseService';
import type { RootScreenProps } from '../../types/routes';

export function PurchaseDetailScreen({
  navigation,
  route,
}: RootScreenProps<'PurchaseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  const requestConfirmation = useConfirmation();
  const { writeAndClose, errorMessage } = useClosingWrite();
  const query = useDatabaseQuery(['purchase', purchaseId], database =>
    getPurchaseDetail(database, purchaseId),
  );

  const handleDelete = async (unusedIngredientCount: number): Promise<void> => {
    const hasUnused = unusedIngredientCount > 0;
    const choice = await requestConfirmation({
      title: t('purchase.deleteTitle'),
      message: hasUnused
        ? t('purchase.deleteUnusedMessage', { count: unusedIngredientCount })
        : t('purchase.deleteMessage'),
      choices: hasUnused
        ? [
            {
              id: 'withIngredients',
              label: t('purchase.deleteWithIngredients'),
            },
            { id: 'purchaseOnly', label: t('purchase.deleteOnly') },
          ]
        : [{ id: 'purchaseOnly', label: t('common.delete') }],
    });
    if (choice) {
      await writeAndClose({
        write: database =>
          deletePurchase(database, purchaseId, {
            shouldDeleteUnusedIngredients: choice === 'withIngredients',
          }),
        successMessage: t('common.deleted'),
      });
    }
  };

  return (
    <StackScreen title={t('purchase.detailTitle')}>
      <QueryContent query={query}>
        {purchase => (
          <ScrollContent>
            <Card>
              <AppText variant="heading">
                {purchase.store ?? t('purchase.unnamed')}
              </AppText>
              <FieldHint
                text={joinCaption(
                  formatDate(t, purchase.purchasedAt, 'date'),
                  t(`purchaseSources.${purchase.source}`),
                )}
              />
            </Card>
            <Card>
              {purchase.lines.map(({ id, name, amount, ingredientId }) => (
                <BillRow
                  key={id}
                  title={name}
                  caption={ingredientId ? undefined : t('purchase.notFood')}
                  value={formatPrice(t, amount)}
                  onPress={
                    ingredientId
                      ? () =>
                          navigation.navigate('IngredientEdit', {
                            ingredientId,
                          })
                      : undefined
                  }
                />
              ))}
              <BillTotal amount={purchase.total} />
            </Card>
            <FieldHint text={t('ingredient.correctionHint')} />
            <FieldErrorText text={errorMessage} />
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => handleDelete(purchase.unusedIngredientCount)}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
