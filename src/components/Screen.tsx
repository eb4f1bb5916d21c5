import { useKeyboard } from '@react-native-community/hooks';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';
import { layout } from './layout';
import { ScreenHeader } from './ScreenHeader';

/** The header is drawn inside this view, so the keyboard needs no offset. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Keeps content above the home bar, unless the keyboard covers it. */
export function BottomInset(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const { keyboardShown } = useKeyboard();
  return keyboardShown ? null : (
    <View style={[styles.inset, { height: bottom }]} />
  );
}

/** A pushed screen: a header with a back button, and no tab bar below. */
export function StackScreen({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <View style={layout.fill}>{children}</View>
      <BottomInset />
    </Screen>
  );
}

export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  inset: { backgroundColor: colors.surface },
});
