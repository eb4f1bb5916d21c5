import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Button } from './Button';
import { layout } from './layout';

interface Props {
  buttons: ComponentProps<typeof Button>[];
}

/** Buttons that share a line while their labels fit. */
export function ButtonRow({ buttons }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button key={button.label} style={layout.grow} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
