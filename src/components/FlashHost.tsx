import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, {
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

export function showSuccessMessage(message: string): void {
  showMessage({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

function SuccessMessage({ message }: MessageComponentProps): ReactElement {
  return (
    <View role="status" style={[layout.row, styles.message]}>
      <Icon name="checkmark-circle" color="textInverse" />
      <AppText variant="smallStrong" color="textInverse" style={layout.shrink}>
        {message.message}
      </AppText>
    </View>
  );
}

/** Clears the tab bar, a sticky footer and the floating button. */
const BOTTOM_OFFSET = 144;

/** Touches pass through it, so a message never delays the next action. */
export function FlashHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="flash-host"
      style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <FlashMessage
        position="bottom"
        duration={2000}
        hideOnPress={false}
        MessageComponent={SuccessMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  message: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
});
