import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldErrorText } from '../../components/FieldText';
import { showSuccessMessage } from '../../components/FlashHost';
import { layout } from '../../components/layout';
import { Spinner } from '../../components/Spinner';
import { SummaryLine } from '../../components/SummaryLine';
import { useAdapters } from '../../context/AdaptersContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useDatabase } from '../../context/DatabaseContext';
import { formatDate, joinCaption } from '../../formatting';
import { useWrite } from '../../hooks/useWrite';
import {
  exportBackup,
  pickBackup,
  restoreBackup,
} from '../../services/backupService';
import { BackupError } from '../backup/backupFormat';

type Operation = 'export' | 'import';

function describeError(
  t: TFunction,
  error: Error,
  operation: Operation,
): string {
  return error instanceof BackupError
    ? `${t(`backupErrors.${error.code}`, { path: error.path })} ${t('backup.nothingChanged')}`
    : t(`backup.${operation}Failed`);
}

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const { backupArchive } = useAdapters();
  const database = useDatabase();
  const requestConfirmation = useConfirmation();
  const { runWrite, errorMessage } = useWrite();

  const importBackup = async (): Promise<void> => {
    const backup = await pickBackup(backupArchive);
    if (!backup) {
      return;
    }
    const choice = await requestConfirmation({
      title: t('backup.confirmTitle'),
      message: t('backup.confirmMessage', {
        date: formatDate(t, backup.exportedAt, 'dateTime'),
        counts: joinCaption(
          t('units.purchases', { count: backup.purchases.length }),
          t('units.ingredients', { count: backup.ingredients.length }),
          t('units.meals', { count: backup.meals.length }),
        ),
      }),
      choices: [{ id: 'replace', label: t('backup.replace') }],
    });
    if (choice && (await runWrite(() => restoreBackup(database, backup)))) {
      showSuccessMessage(t('backup.imported'));
    }
  };

  const {
    mutate: startOperation,
    isPending,
    error,
    variables,
  } = useMutation({
    mutationFn: (operation: Operation) =>
      operation === 'export'
        ? exportBackup(database, backupArchive)
        : importBackup(),
  });

  const importErrorMessage = variables === 'import' ? errorMessage : null;

  return (
    <Card>
      <View style={layout.row}>
        <SummaryLine title={t('backup.title')} caption={t('backup.hint')} />
        {isPending && <Spinner size="small" />}
      </View>
      <Button
        icon="share-outline"
        label={t('backup.export')}
        isDisabled={isPending}
        onPress={() => startOperation('export')}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('backup.import')}
        isDisabled={isPending}
        onPress={() => startOperation('import')}
      />
      <FieldErrorText
        text={error ? describeError(t, error, variables) : importErrorMessage}
      />
    </Card>
  );
}
