import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FULL_PCT, PCT_STEP } from '../limits';
import { colors, MIN_TOUCH_SIZE } from '../theme';
import { layout } from './layout';
import { Stepper } from './Stepper';

interface Props {
  label: string;
  value: number;
  minimum: number;
  /** May refuse `value` by keeping another one. */
  onChange(value: number): void;
}

/** A slider for large moves, and a stepper for exact ones and for screen readers. */
export function PercentControl({
  label,
  value,
  minimum,
  onChange,
}: Props): ReactElement {
  // The slider owns its thumb position, so a refused position needs a remount.
  const [sliderKey, setSliderKey] = useState(0);

  const handleSlidingComplete = (position: number): void => {
    if (position !== value) {
      onChange(position);
      setSliderKey(sliderKey + 1);
    }
  };

  return (
    <View style={layout.splitRow}>
      <View aria-hidden style={styles.track} testID="percent-slider">
        <Slider
          key={sliderKey}
          value={value}
          minimumValue={minimum}
          maximumValue={FULL_PCT}
          step={PCT_STEP}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={onChange}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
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
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexBasis: 100 },
  slider: { height: MIN_TOUCH_SIZE },
});
