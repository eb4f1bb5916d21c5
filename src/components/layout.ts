import { StyleSheet } from 'react-native';
import { colors, fonts, MIN_TOUCH_SIZE, spacing, typography } from '../theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Puts children at both ends, and on separate lines when they do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
  },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  // A virtualized list does not measure `gap`, so its items carry a margin.
  list: { flexGrow: 1, padding: spacing.lg },
  sectionedList: { paddingTop: spacing.xs },
  listItem: { marginBottom: spacing.sm },
  textInput: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  aboveFloatingButton: { paddingBottom: 88 },
});
