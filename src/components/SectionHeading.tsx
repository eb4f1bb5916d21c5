import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export function SectionHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="smallStrong"
      color="textSecondary"
      style={styles.heading}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
