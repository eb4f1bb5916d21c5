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
  isMuted?: boolean;
  /** Takes a fifth of a wrapping row. */
  isGridCell?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  detail,
  onPress,
  role = 'button',
  isSelected = false,
  isMuted,
  isGridCell,
  icon,
}: Props): ReactElement {
  const detailColor = isSelected ? 'textInverse' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, isGridCell && styles.gridTarget]}
    >
      <View
        style={[
          styles.pill,
          isGridCell && styles.gridPill,
          isMuted && styles.muted,
          isSelected && styles.selected,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? 'textInverse' : 'primary'}
          />
        )}
        <AppText
          variant={isMuted ? 'small' : 'smallStrong'}
          color={isSelected || isMuted ? detailColor : 'text'}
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
  gridTarget: { flexGrow: 1, minWidth: '17.5%' },
  gridPill: { minWidth: 46, paddingHorizontal: 2 },
  muted: {
    borderColor: colors.neutralTint,
    backgroundColor: colors.neutralTint,
  },
  selected: {
    borderColor: colors.primaryDark,
    backgroundColor: colors.primaryDark,
  },
});
