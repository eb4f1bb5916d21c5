import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import type { DatePickerProps } from '../types/adapters';

type OpenDialog = (options: AndroidNativeProps) => void;

/**
 * Opens the date dialog and, for `mode` 'datetime', then the time dialog:
 * Android has no combined one. Resolves to null when either is dismissed.
 */
export async function pickAndroidDate(
  openDialog: OpenDialog,
  {
    mode,
    value,
    maximumDate,
  }: Pick<DatePickerProps, 'mode' | 'value' | 'maximumDate'>,
): Promise<Date | null> {
  // Each dialog keeps the fields of its `value` that it does not edit.
  let date = await showDialog(openDialog, { mode: 'date', value, maximumDate });
  if (date && mode === 'datetime') {
    date = await showDialog(openDialog, { mode: 'time', value: date });
  }
  // Neither dialog limits the time of day.
  return date && date > maximumDate ? maximumDate : date;
}

function showDialog(
  openDialog: OpenDialog,
  options: AndroidNativeProps,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    openDialog({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}
