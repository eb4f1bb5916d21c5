import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, maxFontScales, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface Props {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox({ value, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.box]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.content}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={layout.textInput}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
