import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWon } from '../formatting';
import { colors, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { SummaryLine } from './SummaryLine';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  caption?: string;
  value: string;
  onPress?(): void;
}

export function BillRow({ onPress, ...summary }: Props): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={layout.row}>
      <SummaryLine {...summary} />
      <Icon name="chevron-forward" size={CHEVRON_SIZE} />
    </Touchable>
  ) : (
    <View accessible style={[layout.row, styles.staticRow]}>
      <SummaryLine {...summary} />
    </View>
  );
}

export function BillTotal({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={[layout.splitRow, styles.total]}>
      <AppText variant="bodyStrong">{t('common.total')}</AppText>
      <AppText variant="title" color="primaryDark" testID="bill-total">
        {formatWon(t, amount)}
      </AppText>
    </View>
  );
}

const CHEVRON_SIZE = 16;

const styles = StyleSheet.create({
  staticRow: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: CHEVRON_SIZE + spacing.sm,
  },
  total: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
