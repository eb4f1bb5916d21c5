import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
}

export function FloatingButton({ label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
