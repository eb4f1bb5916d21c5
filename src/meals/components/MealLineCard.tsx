import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldErrorText } from '../../components/FieldText';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { PercentControl } from '../../components/PercentControl';
import { Stepper } from '../../components/Stepper';
import { SummaryLine } from '../../components/SummaryLine';
import {
  formatPrice,
  formatRemainingShare,
  formatShare,
  formatShortage,
} from '../../formatting';
import { BOWL_STEP, MAX_BOWL_COUNT, PCT_STEP } from '../../limits';
import { spacing } from '../../theme';
import { calculateLineCost } from '../mealCost';
import type { DraftLine } from '../mealDraft';

interface Props extends DraftLine {
  shareLimit: number;
  onChange(ingredientId: string, share: number): void;
  onRemove(ingredientId: string): void;
}

const QUICK_BOWL_COUNTS = [1, 2];
/** More rice than this is not finished in one meal. */
const MAX_REST_BOWL_COUNT = 6;

export const MealLineCard = memo(
  ({
    ingredient,
    share,
    shareLimit,
    onChange,
    onRemove,
  }: Props): ReactElement => {
    const { t } = useTranslation();
    const [wasRefused, setWasRefused] = useState(false);
    const { id, name, price, isRice } = ingredient;

    const requestShare = (requestedShare: number): void => {
      setWasRefused(requestedShare > shareLimit);
      // Lowering is accepted above the limit too, so a flagged share can be stepped down.
      if (requestedShare <= Math.max(shareLimit, share)) {
        onChange(id, requestedShare);
      }
    };

    const restChip = (
      <Chip
        label={t('shares.useRest')}
        isSelected={share === shareLimit}
        onPress={() => requestShare(shareLimit)}
      />
    );

    const renderControls = (): ReactElement =>
      isRice ? (
        <View style={layout.splitRow}>
          <View style={layout.wrapRow}>
            {QUICK_BOWL_COUNTS.map(bowlCount => (
              <Chip
                key={bowlCount}
                label={formatShare(t, true, bowlCount)}
                isSelected={share === bowlCount}
                onPress={() => requestShare(bowlCount)}
              />
            ))}
            {shareLimit <= MAX_REST_BOWL_COUNT && restChip}
          </View>
          <Stepper
            label={name}
            value={share}
            valueText={formatShare(t, true, share)}
            step={BOWL_STEP}
            minimum={BOWL_STEP}
            maximum={MAX_BOWL_COUNT}
            onChange={requestShare}
          />
        </View>
      ) : (
        <PercentControl
          label={name}
          value={share}
          minimum={PCT_STEP}
          limit={shareLimit}
          onChange={requestShare}
        >
          {restChip}
        </PercentControl>
      );

    return (
      <Card testID="meal-line" style={styles.card}>
        <View style={styles.header}>
          <SummaryLine
            title={name}
            caption={
              ingredient.status === 'deleted'
                ? t('shares.deleted')
                : formatRemainingShare(t, isRice, shareLimit)
            }
            value={formatPrice(t, price, calculateLineCost(ingredient, share))}
          />
          <IconButton
            icon="close"
            label={t('common.remove', { name })}
            onPress={() => onRemove(id)}
          />
        </View>
        {shareLimit > 0 && renderControls()}
        {(wasRefused || share > shareLimit) && (
          <FieldErrorText
            text={
              shareLimit > 0
                ? formatShortage(t, isRice, shareLimit)
                : t('shares.noneLeft')
            }
          />
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
});
