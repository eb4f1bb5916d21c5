import moment from 'moment';
import {
  useEffect,
  useImperativeHandle,
  useState,
  type CSSProperties,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View, type ViewStyle } from 'react-native';
import { layout } from '../../src/components/layout';
import { colors, fonts, MIN_TOUCH_SIZE, radii, spacing } from '../../src/theme';
import type {
  CameraViewProps,
  DatePickerProps,
  GradientProps,
} from '../../src/types/adapters';
import { receiptImageStore } from './browserFiles';

export function GestureRoot({ children }: PropsWithChildren): ReactElement {
  return <View style={layout.fill}>{children}</View>;
}

export function Gradient({
  colors: stops,
  style,
  children,
}: GradientProps): ReactElement {
  const background = {
    backgroundImage: `linear-gradient(90deg, ${stops.join(', ')})`,
  };
  return <View style={[style, background as ViewStyle]}>{children}</View>;
}

/** The shutter opens a file dialog. */
export function CameraView({
  ref,
  style,
  onReady,
}: CameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const result = await receiptImageStore.pickImages(1);
      return result.status === 'picked' ? result.uris[0] : null;
    },
  }));
  useEffect(() => onReady({ hasTorch: true }), [onReady]);
  return <View style={style} />;
}

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  minHeight: MIN_TOUCH_SIZE,
  maxWidth: '100%',
  paddingInline: spacing.sm,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  background: colors.background,
  color: colors.text,
  font: `14px ${fonts.regular}`,
};

export function DatePicker({
  mode,
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  // Holds a half-typed date, which the app never sees.
  const [invalidText, setInvalidText] = useState<string | null>(null);
  const format =
    mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.DATETIME_LOCAL;
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={accessibilityLabel}
      required
      min={moment('2000-01-01').format(format)}
      max={moment(maximumDate).format(format)}
      value={invalidText ?? moment(value).format(format)}
      onChange={({ target }) => {
        setInvalidText(target.validity.valid ? null : target.value);
        if (target.validity.valid) {
          onChange(moment(target.value).toDate());
        }
      }}
      onBlur={() => setInvalidText(null)}
      style={INPUT_STYLE}
    />
  );
}
