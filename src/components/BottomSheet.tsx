import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { BottomInset } from './Screen';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  onClose(): void;
}>;

const ANIMATION_DURATION_MS = 160;

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      accessibilityLabel={title}
      isVisible={isVisible}
      // Screen readers use the close button; the default backdrop is an unlabelled control.
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      onBackButtonPress={onClose}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={1}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.sheet}>
          <View style={[layout.row, styles.header]}>
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              size={24}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <BottomInset />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  header: {
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
});
