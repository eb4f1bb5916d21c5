import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  valueText: string;
  step: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  step,
  minimum,
  maximum,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed ? valueText : null);

  const handleStep = (change: number): void => {
    setWasPressed(true);
    onChange(Math.min(maximum, Math.max(minimum, value + change)));
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        color="primaryOnTint"
        label={t('common.decrease', { label })}
        isDisabled={value <= minimum}
        onPress={() => handleStep(-step)}
      />
      <AppText
        variant="bodyStrong"
        color="primaryOnTint"
        isCentered
        style={styles.value}
        testID="stepper-value"
      >
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        color="primaryOnTint"
        label={t('common.increase', { label })}
        isDisabled={value >= maximum}
        onPress={() => handleStep(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  value: { minWidth: 44, flexShrink: 1 },
});
