import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../context/AdaptersContext';
import { headerGradient, radii, spacing } from '../theme';
import { AppText, CompactFontScale } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

type Props = PropsWithChildren<{ title: string; onBack?(): void }>;

export function ScreenHeader({ title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useAdapters();
  const insets = useSafeAreaInsets();
  return (
    <Gradient colors={headerGradient} style={styles.header}>
      <CompactFontScale>
        <View
          style={[
            styles.titleRow,
            onBack && styles.withBackButton,
            { marginTop: insets.top },
          ]}
        >
          {onBack && (
            <IconButton
              icon="arrow-back"
              size={24}
              color="textInverse"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <AppText
            role="heading"
            variant="title"
            color="textInverse"
            style={layout.fill}
          >
            {title}
          </AppText>
        </View>
        {children ? <View style={styles.controls}>{children}</View> : null}
      </CompactFontScale>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  withBackButton: { paddingLeft: spacing.xs },
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
