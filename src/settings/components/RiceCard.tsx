import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldErrorText, FieldHint } from '../../components/FieldText';
import { layout } from '../../components/layout';
import { Stepper } from '../../components/Stepper';
import { useSettings } from '../../context/SettingsContext';
import { useWrite } from '../../hooks/useWrite';
import { BOWL_STEP, MAX_BOWLS_PER_KG, MIN_BOWLS_PER_KG } from '../../limits';
import { updateSettings } from '../../services/settingsService';

export function RiceCard(): ReactElement {
  const { t } = useTranslation();
  const { riceBowlsPerKg } = useSettings();
  const { runWrite, errorMessage } = useWrite();
  return (
    <Card>
      <View style={layout.splitRow}>
        <AppText variant="bodyStrong">{t('settings.riceBowlsPerKg')}</AppText>
        <Stepper
          label={t('settings.riceBowlsPerKg')}
          value={riceBowlsPerKg}
          valueText={String(riceBowlsPerKg)}
          step={BOWL_STEP}
          minimum={MIN_BOWLS_PER_KG}
          maximum={MAX_BOWLS_PER_KG}
          onChange={value =>
            runWrite(database =>
              updateSettings(database, { riceBowlsPerKg: value }),
            )
          }
        />
      </View>
      <FieldHint text={t('settings.riceHint')} />
      <FieldErrorText text={errorMessage} />
    </Card>
  );
}
