import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../../theme';
import type { DatePickerProps } from '../../types/adapters';
import { pickAndroidDate } from '../androidDateDialogs';

export function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const { formattedValue, accessibilityLabel, onChange } = props;

  async function handlePress(): Promise<void> {
    const date = await pickAndroidDate(DateTimePickerAndroid.open, props);
    if (date) {
      onChange(date);
    }
  }

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text: formattedValue }}
      onPress={handlePress}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Text style={styles.value}>{formattedValue}</Text>
      <Ionicons
        name="calendar-outline"
        size={20}
        color={colors.textSecondary}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: 0.6 },
  value: {
    ...typography.body,
    flexShrink: 1,
    color: colors.text,
    fontVariant: ['tabular-nums'],
  },
});
