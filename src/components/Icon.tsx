import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type ColorName, type Tone } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface RoundIconProps {
  name: IconName;
  diameter?: number;
  tone?: Tone;
}

export function RoundIcon({
  name,
  diameter = 40,
  tone = 'primary',
}: RoundIconProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon
        name={name}
        size={diameter / 2}
        color={tone === 'primary' ? 'primary' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
