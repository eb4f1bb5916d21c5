import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { FULL_PCT, PCT_STEP } from '../limits';
import { Chip } from './Chip';
import { layout } from './layout';
import { Stepper } from './Stepper';

type Props = PropsWithChildren<{
  label: string;
  value: number;
  minimum: number;
  /** Chips above it are muted but can be pressed, so that the caller can explain the refusal. */
  limit?: number;
  onChange(value: number): void;
}>;

const CHIP_PCTS = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

/**
 * Reaches every step in at most two taps. `children` is shown beside the stepper.
 * It has no slider, because on iOS a scroll that starts on one moves its thumb.
 */
export function PercentControl({
  label,
  value,
  minimum,
  limit = FULL_PCT,
  onChange,
  children,
}: Props): ReactElement {
  return (
    <View style={layout.tightStack}>
      <View style={layout.splitRow}>
        {children}
        <Stepper
          label={label}
          value={value}
          valueText={`${value}%`}
          step={PCT_STEP}
          minimum={minimum}
          maximum={FULL_PCT}
          onChange={onChange}
        />
      </View>
      <View style={layout.wrapRow}>
        {CHIP_PCTS.map(pct => (
          <Chip
            key={pct}
            label={`${pct}%`}
            isGridCell
            isMuted={pct > limit}
            isSelected={pct === value}
            onPress={() => onChange(pct)}
          />
        ))}
      </View>
    </View>
  );
}
