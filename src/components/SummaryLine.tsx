import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { FieldHint } from './FieldText';
import { layout } from './layout';

type Props = PropsWithChildren<{
  title: string;
  /** Limits a title that lists names; the detail screen shows them all. */
  titleLineCount?: number;
  caption?: string;
  value?: string;
}>;

/** A title and caption with a value at the end. It fills the row that holds it. */
export function SummaryLine({
  title,
  titleLineCount,
  caption,
  value,
  children,
}: Props): ReactElement {
  return (
    <View style={[layout.fill, layout.splitRow]}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {caption ? <FieldHint text={caption} /> : null}
        {children}
      </View>
      {value !== undefined && <AppText variant="bodyStrong">{value}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  // The value moves below when it would leave the labels less than this.
  labels: { flexGrow: 1, flexBasis: '54%', minWidth: 0, gap: 2 },
});
