import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

const ICONS_BY_TONE = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
} as const;

interface Props {
  message: string;
  tone?: keyof typeof ICONS_BY_TONE;
  onPress?(): void;
  /** Shows what `onPress` does. */
  actionIcon?: IconName;
}

export function Notice({
  message,
  tone = 'neutral',
  onPress,
  actionIcon = 'chevron-forward',
}: Props): ReactElement {
  useAnnouncement(tone === 'danger' ? message : null);
  const { foreground, background } = tones[tone];
  const style = [
    layout.row,
    styles.notice,
    { backgroundColor: colors[background] },
  ];
  const content = (
    <>
      <Icon name={ICONS_BY_TONE[tone]} size={18} color={foreground} />
      <AppText
        role={tone === 'danger' ? 'alert' : undefined}
        variant="small"
        color={foreground}
        style={layout.fill}
      >
        {message}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name={actionIcon} size={16} color={foreground} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});
