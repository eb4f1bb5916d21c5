import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** Secondary text after the label. */
  detail?: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  detail,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: Props): ReactElement {
  const detailColor = isSelected ? 'textInverse' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? 'textInverse' : 'primary'}
          />
        )}
        <AppText
          variant="smallStrong"
          color={isSelected ? 'textInverse' : 'text'}
          style={layout.shrink}
        >
          {label}
          {detail !== undefined && (
            <AppText
              variant="small"
              color={detailColor}
            >{` ${detail}`}</AppText>
          )}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
});
