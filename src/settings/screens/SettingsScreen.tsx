import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldHint } from '../../components/FieldText';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BackupCard } from '../components/BackupCard';
import { DeleteAllForm } from '../components/DeleteAllForm';
import { ReminderCard } from '../components/ReminderCard';
import { RiceCard } from '../components/RiceCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Settings')} />
      <ScrollContent>
        <RiceCard />
        <ReminderCard />
        <BackupCard />
        <Card>
          <AppText variant="bodyStrong">{t('settings.aboutTitle')}</AppText>
          <FieldHint text={t('settings.aboutEstimate')} />
          <FieldHint text={t('settings.aboutFreshness')} />
        </Card>
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deleteAll.title')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ScrollContent>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('deleteAll.title')}
        onClose={closeSheet}
      >
        <DeleteAllForm onDeleted={closeSheet} />
      </BottomSheet>
    </Screen>
  );
}
