import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, maxFontScales, typography, type ColorName } from '../theme';

const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** Limits every `AppText` inside it to `maxFontScales.compact`. */
export function CompactFontScale({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <MaxFontScaleContext value={maxFontScales.compact}>
      {children}
    </MaxFontScaleContext>
  );
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
