import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../theme';
import { layout } from './layout';
import { SummaryLine } from './SummaryLine';

interface Props {
  label: string;
  hint: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  hint,
  value,
  isDisabled,
  onChange,
}: Props): ReactElement {
  return (
    <View style={layout.row}>
      <SummaryLine title={label} caption={hint} />
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        style={styles.control}
        thumbColor={colors.surface}
        trackColor={{ false: colors.textSecondary, true: colors.primary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
