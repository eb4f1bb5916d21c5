import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { AmountInput } from '../../components/AmountInput';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../context/SettingsContext';
import { formatAmountText, formatFieldError } from '../../formatting';
import type { RecentItem } from '../../services/purchaseService';
import { colors, spacing } from '../../theme';
import {
  getNetAmount,
  getRiceState,
  isSavedRow,
  isUncertainRow,
  validateRow,
  type ReviewFields,
  type ReviewRow,
} from '../reviewRow';
import type { DraftActions } from '../usePurchaseForm';
import { DiscountField } from './DiscountField';
import { ExcludedRowSummary } from './ExcludedRowSummary';
import { NameSuggestions } from './NameSuggestions';
import { RiceField } from './RiceField';

interface Props {
  row: ReviewRow;
  isActive: boolean;
  shouldShowErrors: boolean;
  actions: DraftActions;
  /** The row registers its name field here, so that the previous row can focus it. */
  nameInputs: Map<string, TextInput | null>;
  onSubmitRow(key: string): void;
}

function IncludeToggle({
  row,
  actions,
}: Pick<Props, 'row' | 'actions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('purchase.include', { name: row.name })}
      aria-checked={row.isIncluded}
      disabled={row.parsedRow?.kind === 'discount'}
      onPress={() => actions.editRow(row.key, { isIncluded: !row.isIncluded })}
      style={styles.toggle}
    >
      <Icon
        name={row.isIncluded ? 'checkbox' : 'square-outline'}
        size={24}
        color={row.isIncluded ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

export const ReviewRowCard = memo(
  ({
    row,
    isActive,
    shouldShowErrors,
    actions,
    nameInputs,
    onSubmitRow,
  }: Props): ReactElement => {
    const { t } = useTranslation();
    const { riceBowlsPerKg } = useSettings();
    const amountInput = useRef<TextInput>(null);

    if (!row.isIncluded) {
      return (
        <Card testID="review-row" style={[styles.card, styles.excluded]}>
          <View style={styles.nameRow}>
            <IncludeToggle row={row} actions={actions} />
            <ExcludedRowSummary row={row} />
          </View>
        </Card>
      );
    }

    const rice = getRiceState(row, riceBowlsPerKg);
    const errors =
      shouldShowErrors && isSavedRow(row)
        ? validateRow(row, riceBowlsPerKg)
        : null;
    const isTypingName = isActive && row.parsedRow === null;

    const editRow = (edits: Partial<ReviewFields>): void =>
      actions.editRow(row.key, edits);

    const handleSuggestion = ({
      name,
      price,
      bowlsPerUnit,
    }: RecentItem): void => {
      editRow({
        name,
        amountText: formatAmountText(price),
        isRice: bowlsPerUnit !== null,
        bowlText: bowlsPerUnit?.toString() ?? null,
      });
      amountInput.current?.focus();
    };

    return (
      <Card testID="review-row" style={styles.card}>
        <View style={styles.nameRow}>
          <IncludeToggle row={row} actions={actions} />
          <TextField
            ref={input => {
              nameInputs.set(row.key, input);
            }}
            label={t('purchase.itemName')}
            placeholder={t('purchase.itemName')}
            isLabelHidden
            isWrapping
            autoFocus={isTypingName}
            returnKeyType="next"
            submitBehavior="submit"
            value={row.name}
            errorMessage={formatFieldError(t, errors?.name)}
            onChangeText={name => editRow({ name })}
            onFocus={() => actions.setActiveKey(row.key)}
            onSubmitEditing={() => amountInput.current?.focus()}
            style={layout.fill}
          />
          <IconButton
            icon="trash-outline"
            label={t('common.remove', { name: row.name })}
            onPress={() => actions.deleteRow(row.key)}
          />
        </View>
        <View style={styles.details}>
          {isTypingName && (
            <NameSuggestions typedName={row.name} onSelect={handleSuggestion} />
          )}
          <View style={layout.splitRow}>
            <View style={layout.wrapRow}>
              <Chip
                role="checkbox"
                label={t('rice.chip')}
                isSelected={rice !== null}
                onPress={() => editRow({ isRice: rice === null, isFood: true })}
              />
              <Chip
                role="checkbox"
                label={t('purchase.notFood')}
                isSelected={!row.isFood}
                onPress={() => editRow({ isFood: !row.isFood })}
              />
            </View>
            <AmountInput
              ref={amountInput}
              label={t('purchase.amount')}
              placeholder="0"
              isLabelHidden
              returnKeyType="next"
              submitBehavior="submit"
              value={row.amountText}
              errorMessage={formatFieldError(t, errors?.amount)}
              onChangeText={amountText => editRow({ amountText })}
              onFocus={() => actions.setActiveKey(null)}
              onSubmitEditing={() => onSubmitRow(row.key)}
            />
          </View>
          {isUncertainRow(row) && (
            <Notice tone="warning" message={t('purchase.uncertain')} />
          )}
          {row.discountText !== null && (
            <DiscountField
              value={row.discountText}
              netAmount={getNetAmount(row)}
              error={errors?.discount}
              onChange={discountText => editRow({ discountText })}
            />
          )}
          {rice && (
            <RiceField
              {...rice}
              price={getNetAmount(row)}
              error={errors?.bowls}
              onChange={bowlText => editRow({ bowlText })}
            />
          )}
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    marginBottom: spacing.sm,
  },
  excluded: {
    paddingVertical: 0,
    backgroundColor: colors.neutralTint,
    boxShadow: 'none',
  },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start' },
  toggle: { alignItems: 'center' },
  details: { paddingHorizontal: spacing.md, gap: spacing.sm },
});
