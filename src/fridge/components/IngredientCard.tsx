import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { SummaryLine } from '../../components/SummaryLine';
import {
  formatDate,
  formatPrice,
  formatRemainingShare,
  joinCaption,
} from '../../formatting';
import type { Ingredient, PlainDate } from '../../types/entities';
import type { RootNavigation } from '../../types/routes';
import { calculateDaysLeft } from '../freshness';
import { getFullShare, getRemainingShare } from '../ingredientShares';
import { FreshnessBadge } from './FreshnessBadge';

interface Props {
  ingredient: Ingredient;
  today: PlainDate;
}

export const IngredientCard = memo(
  ({ ingredient, today }: Props): ReactElement => {
    const { t } = useTranslation();
    const navigation = useNavigation<RootNavigation>();
    const remainingShare = getRemainingShare(ingredient);
    return (
      <Card
        testID="ingredient-card"
        style={layout.listItem}
        onPress={() =>
          navigation.navigate('IngredientEdit', { ingredientId: ingredient.id })
        }
      >
        <View style={layout.row}>
          <SummaryLine
            title={ingredient.name}
            caption={joinCaption(
              t(`storage.${ingredient.storage}`),
              formatDate(t, ingredient.addedAt, 'shortDate'),
            )}
            value={formatPrice(t, ingredient.price)}
          />
        </View>
        {ingredient.status === 'active' && (
          <>
            <ProgressBar ratio={remainingShare / getFullShare(ingredient)} />
            <View style={layout.splitRow}>
              <AppText variant="smallStrong" color="primaryDark">
                {formatRemainingShare(t, ingredient.isRice, remainingShare)}
              </AppText>
              <FreshnessBadge daysLeft={calculateDaysLeft(ingredient, today)} />
            </View>
          </>
        )}
      </Card>
    );
  },
);
