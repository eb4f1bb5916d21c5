import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { addMonths } from '../../dates';
import { formatDate } from '../../formatting';
import { colors, radii, spacing } from '../../theme';
import type { Month } from '../../types/entities';

interface Props {
  month: Month;
  maximumMonth: Month;
  onChange(month: Month): void;
}

const MONTHS_PER_YEAR = 12;

function MonthGrid({ month, maximumMonth, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [january, setJanuary] = useState<Month>(month.replace(/\d\d$/, '01'));
  const nextJanuary = addMonths(january, MONTHS_PER_YEAR);
  const options = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    addMonths(january, index),
  );
  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="chevron-back"
          label={t('compare.previousYear')}
          onPress={() => setJanuary(addMonths(january, -MONTHS_PER_YEAR))}
        />
        <AppText variant="heading" isCentered style={layout.fill}>
          {formatDate(t, january, 'year')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('compare.nextYear')}
          isDisabled={nextJanuary > maximumMonth}
          onPress={() => setJanuary(nextJanuary)}
        />
      </View>
      <View style={styles.grid}>
        {options.map(option => (
          <Button
            key={option}
            label={formatDate(t, option, 'shortMonth')}
            variant={option === month ? 'primary' : 'neutral'}
            isDisabled={option > maximumMonth}
            onPress={() => onChange(option)}
            style={styles.cell}
          />
        ))}
      </View>
    </>
  );
}

export function MonthPicker({
  month,
  maximumMonth,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handleSelect = (selectedMonth: Month): void => {
    setIsSheetVisible(false);
    onChange(selectedMonth);
  };

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        color="text"
        label={t('compare.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        testID="selected-month"
        accessibilityHint={t('compare.chooseMonth')}
        onPress={() => setIsSheetVisible(true)}
        style={[layout.fill, layout.row]}
      >
        <AppText variant="bodyStrong" isCentered style={layout.shrink}>
          {formatDate(t, month, 'month')}
        </AppText>
        <Icon name="caret-down" size={12} />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        color="text"
        label={t('compare.nextMonth')}
        isDisabled={month >= maximumMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('compare.chooseMonth')}
        onClose={() => setIsSheetVisible(false)}
      >
        <MonthGrid
          month={month}
          maximumMonth={maximumMonth}
          onChange={handleSelect}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexBasis: '30%', flexGrow: 1, paddingHorizontal: 0 },
});
