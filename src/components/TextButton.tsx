import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  /** Tells several buttons with one `label` apart. */
  accessibilityLabel?: string;
  onPress(): void;
}

export function TextButton({
  icon,
  label,
  accessibilityLabel,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[layout.row, layout.tightStack, layout.shrink]}
    >
      <Icon name={icon} size={18} color="primary" />
      <AppText variant="smallStrong" color="primaryDark" style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}
