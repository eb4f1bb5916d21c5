import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'textInverse', background: 'primaryDark' },
  secondary: tones.primary,
  accent: tones.accent,
  neutral: { foreground: 'text', background: 'neutralTint' },
  danger: tones.danger,
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface Props {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  style,
}: Props): ReactElement {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        layout.row,
        styles.button,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        isCentered
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
