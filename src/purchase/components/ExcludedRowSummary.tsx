import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout';
import { formatWon, joinCaption } from '../../formatting';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getNetAmount, type ReviewRow } from '../reviewRow';

/** One line for an unticked row, with the reason that it is not saved. */
export function ExcludedRowSummary({ row }: { row: ReviewRow }): ReactElement {
  const { t } = useTranslation();
  const kind = row.parsedRow?.kind ?? 'food';
  const reason = kind === 'food' || kind === 'nonFood' ? 'unticked' : kind;
  const isSelfExplanatory = reason === 'summary' || reason === 'discount';
  const sign = kind === 'discount' ? '−' : '';
  return (
    <View accessible style={[layout.fill, layout.splitRow, styles.summary]}>
      <AppText variant="small" color="textSecondary">
        {joinCaption(row.name, !isSelfExplanatory && t(`exclusions.${reason}`))}
      </AppText>
      <AppText variant="smallStrong" color="textSecondary">
        {sign + formatWon(t, getNetAmount(row))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    paddingVertical: spacing.xs,
    paddingRight: spacing.md,
  },
});
