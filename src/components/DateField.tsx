import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../context/AdaptersContext';
import {
  addDays,
  getPlainDate,
  replaceLocalTime,
  replacePlainDate,
  toLocalDate,
} from '../dates';
import { formatDate } from '../formatting';
import { useToday } from '../hooks/useToday';
import { getLanguage } from '../i18n';
import type { DatePickerProps } from '../types/adapters';
import type { PlainDate, Timestamp } from '../types/entities';
import { Chip } from './Chip';
import { FieldLabel } from './FieldText';
import { layout } from './layout';

interface Props {
  label: string;
  /** `value` is a PlainDate in `date` mode and a Timestamp in `datetime` mode. */
  mode: DatePickerProps['mode'];
  value: PlainDate | Timestamp;
  onChange(value: PlainDate | Timestamp): void;
}

export function DateField({
  label,
  mode,
  value,
  onChange,
}: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useAdapters();
  const today = useToday();
  const shortcuts = [
    { text: t('common.today'), date: today },
    { text: t('common.yesterday'), date: addDays(today, -1) },
  ];

  const handlePick = (date: Date): void => {
    const timestamp = replaceLocalTime(value, date);
    onChange(mode === 'date' ? getPlainDate(timestamp) : timestamp);
  };

  return (
    <View style={layout.tightStack}>
      <FieldLabel text={label} />
      <View style={layout.splitRow}>
        <DatePicker
          mode={mode}
          value={toLocalDate(value)}
          maximumDate={toLocalDate(`${today}T23:59:59`)}
          formattedValue={formatDate(
            t,
            value,
            mode === 'date' ? 'date' : 'dateTime',
          )}
          accessibilityLabel={label}
          language={getLanguage(i18n.language)}
          onChange={handlePick}
        />
        <View role="radiogroup" style={layout.wrapRow}>
          {shortcuts.map(({ text, date }) => (
            <Chip
              key={date}
              role="radio"
              label={text}
              isSelected={getPlainDate(value) === date}
              onPress={() => onChange(replacePlainDate(value, date))}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
