import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWon } from '../formatting';
import { colors, spacing } from '../theme';
import { AppText, CompactFontScale } from './AppText';
import { Button } from './Button';
import { layout } from './layout';
import { Notice } from './Notice';

type Props = PropsWithChildren<{
  /** Defaults to Save. */
  actionLabel?: string;
  onAction(): void;
  total?: { label: string; amount: number };
  errorMessage: string | null;
}>;

/** The sticky footer with a screen's main action. `children` are notices above it. */
export function ActionFooter({
  actionLabel,
  onAction,
  total,
  errorMessage,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="action-footer" style={styles.footer}>
      <CompactFontScale>
        {errorMessage === null ? (
          children
        ) : (
          <Notice tone="danger" message={errorMessage} />
        )}
        <View style={layout.splitRow}>
          {total && (
            <View accessible style={styles.total}>
              <AppText variant="caption" color="textSecondary">
                {total.label}
              </AppText>
              <AppText variant="title" testID="footer-total">
                {formatWon(t, total.amount)}
              </AppText>
            </View>
          )}
          <Button
            label={actionLabel ?? t('common.save')}
            onPress={onAction}
            style={layout.grow}
          />
        </View>
      </CompactFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  total: { flexGrow: 1, maxWidth: '100%' },
});
