import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldErrorText } from '../../components/FieldText';
import { showSuccessMessage } from '../../components/FlashHost';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../context/AdaptersContext';
import { useWrite } from '../../hooks/useWrite';
import { normalizeName } from '../../ingredientMatcher';
import { deleteAllData } from '../../services/backupService';

export function DeleteAllForm({
  onDeleted,
}: {
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const { runWrite, errorMessage } = useWrite();
  const [typedText, setTypedText] = useState('');
  const keyword = t('deleteAll.keyword');

  const handleDelete = async (): Promise<void> => {
    if (await runWrite(database => deleteAllData(database, adapters))) {
      onDeleted();
      showSuccessMessage(t('deleteAll.deleted'));
    }
  };

  return (
    <>
      <AppText color="textSecondary">{t('deleteAll.message')}</AppText>
      <TextField
        label={t('deleteAll.prompt', { keyword })}
        autoCapitalize="characters"
        value={typedText}
        onChangeText={setTypedText}
      />
      <FieldErrorText text={errorMessage} />
      <Button
        variant="danger"
        label={t('deleteAll.confirm')}
        isDisabled={normalizeName(typedText) !== normalizeName(keyword)}
        onPress={handleDelete}
      />
    </>
  );
}
