import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { FieldLabel } from './FieldText';
import { layout } from './layout';

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
}

export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View>
      <FieldLabel text={label} />
      <View role="radiogroup" aria-label={label} style={layout.wrapRow}>
        {options.map(option => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            icon={option === value ? 'checkmark' : undefined}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
