import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../theme';

interface Props {
  /** From 0 to 1. */
  ratio: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the text beside it gives the value. */
export function ProgressBar({
  ratio,
  color = 'primary',
  height = 6,
}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.bar,
          { width: `${ratio * 100}%`, height, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.field,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  bar: { borderRadius: radii.field },
});
