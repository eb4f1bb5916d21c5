import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import type { DatePickerProps } from '../../types/adapters';

export function IosDatePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  language,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <View style={styles.container}>
      <DateTimePicker
        display="compact"
        mode={mode}
        value={value}
        maximumDate={maximumDate}
        locale={language}
        accentColor={colors.primaryDark}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
});
