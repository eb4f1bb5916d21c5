import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, maxFontScales, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldErrorText, FieldLabel } from './FieldText';
import { layout } from './layout';

// `maxLength` and a rewritten `value` break Hangul composition, so text is
// stored as typed, and cleaned and validated on save.
export interface TextFieldProps extends Omit<
  TextInputProps,
  'maxLength' | 'style'
> {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a field in a table row. */
  isLabelHidden?: boolean;
  /** Shows a long value on several lines; Enter still submits. */
  isWrapping?: boolean;
  value: string;
  onChangeText(text: string): void;
  /** A unit after the text, which then aligns right. */
  unit?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}

const DIGIT_WIDTH = 9;
const MIN_DIGIT_COUNT = 7;
const UNIT_WIDTH = 50;

export function TextField({
  label,
  isLabelHidden,
  isWrapping,
  unit,
  errorMessage,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();

  const input = (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        Boolean(errorMessage) && styles.invalid,
      ]}
    >
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScales.content}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t(
          props.returnKeyType === 'next' ? 'common.next' : 'common.done',
        )}
        multiline={isWrapping}
        scrollEnabled={!isWrapping}
        blurOnSubmit
        style={[
          layout.textInput,
          styles.input,
          unit !== undefined && styles.numeric,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit !== undefined && (
        <AppText variant="small" color="textSecondary" style={styles.unit}>
          {unit}
        </AppText>
      )}
    </View>
  );

  if (isLabelHidden && unit !== undefined) {
    // A number in a wrapping row: as wide as its digits, with its error on a line of its own.
    const digitCount = Math.max(MIN_DIGIT_COUNT, props.value.length);
    const width = (digitCount * DIGIT_WIDTH + UNIT_WIDTH) * fontScale;
    return (
      <>
        <View style={[styles.inlineField, { width }]}>{input}</View>
        {errorMessage ? (
          <View style={styles.inlineError}>
            <FieldErrorText text={errorMessage} />
          </View>
        ) : null}
      </>
    );
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <FieldLabel text={label} />}
      {input}
      <FieldErrorText text={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  inlineField: { maxWidth: '100%', marginLeft: 'auto' },
  inlineError: {
    width: '100%',
    alignItems: 'flex-end',
    paddingTop: spacing.xs,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  input: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  numeric: { textAlign: 'right', paddingHorizontal: spacing.xs },
  unit: { paddingRight: spacing.md },
});
