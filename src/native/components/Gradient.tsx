import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../types/adapters';

const START_POINT = { x: 0, y: 0.5 };
const END_POINT = { x: 1, y: 0.5 };

/**
 * Renders the gradient behind `children`, not around them: on iOS the legacy
 * view interop layer leaves a `LinearGradient`'s padding unpainted.
 */
export function Gradient({
  colors,
  style,
  children,
}: GradientProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        colors={[...colors]}
        start={START_POINT}
        end={END_POINT}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
