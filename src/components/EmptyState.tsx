import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { RoundIcon, type IconName } from './Icon';

type Props = PropsWithChildren<{ icon: IconName; message: string }>;

/** `children` is the button that says what to do next. */
export function EmptyState({ icon, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <RoundIcon name={icon} diameter={88} />
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
});
