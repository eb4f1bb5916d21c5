import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumAmounts } from '../../collections';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { useAdapters } from '../../context/AdaptersContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useDatabase } from '../../context/DatabaseContext';
import { useSettings } from '../../context/SettingsContext';
import { formatDate, formatWon } from '../../formatting';
import { useClosingWrite } from '../../hooks/useClosingWrite';
import { useListScroll } from '../../hooks/useListScroll';
import { useToday } from '../../hooks/useToday';
import { MAX_IMAGE_COUNT } from '../../limits';
import {
  isDuplicatePurchase,
  savePurchase,
  type PurchasePayload,
  type SavedPurchase,
} from '../../services/purchaseService';
import type { ReadRequest } from '../../services/receiptService';
import type { RootScreenProps } from '../../types/routes';
import { CameraCapture } from '../components/CameraCapture';
import { FlaggedRowsNotice } from '../components/FlaggedRowsNotice';
import { ImportNotice } from '../components/ImportNotice';
import { ReadingProgress } from '../components/ReadingProgress';
import { ReviewFooter } from '../components/ReviewFooter';
import { ReviewTable } from '../components/ReviewTable';
import { SourceChooser, type EntrySource } from '../components/SourceChooser';
import { toPurchasePayload, type PurchaseDraft } from '../purchaseDraft';
import { isBlankRow, type ReviewRow } from '../reviewRow';
import { usePurchaseForm } from '../usePurchaseForm';
import { useReceiptImport, type ImportProblem } from '../useReceiptImport';

export function AddPurchaseScreen({
  navigation,
  route,
}: RootScreenProps<'AddPurchase'>): ReactElement {
  const { t } = useTranslation();
  const { receiptImageStore } = useAdapters();
  const { riceBowlsPerKg } = useSettings();
  const database = useDatabase();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const { progress, importImages, cancelImport } = useReceiptImport();
  const [problem, setProblem] = useState<ImportProblem | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const form = usePurchaseForm(route.params?.nameForMeal, handleSubmit);
  const { draft } = form;
  const listScroll = useListScroll<ReviewRow>();
  const { writeAndClose, errorMessage } = useClosingWrite({
    hasChanges: Boolean(draft.store) || !draft.rows.every(isBlankRow),
    onBack: isCameraOpen || progress ? handleCancel : undefined,
  });

  async function confirmIfDuplicate(
    payload: PurchasePayload,
  ): Promise<boolean> {
    // When the check fails, the write that follows reports the failure.
    if (!(await isDuplicatePurchase(database, payload).catch(() => false))) {
      return true;
    }
    const choice = await requestConfirmation({
      title: t('purchase.duplicateTitle'),
      message: t('purchase.duplicateMessage', {
        date: formatDate(t, payload.purchasedAt, 'date'),
        total: formatWon(t, sumAmounts(payload.lines)),
      }),
      choices: [
        { id: 'save', label: t('purchase.saveAnyway'), variant: 'primary' },
      ],
    });
    return choice !== null;
  }

  function closeScreen({ ingredientIds }: SavedPurchase): void {
    if (route.params) {
      navigation.popTo(
        'HomeMeal',
        { addedIngredientIds: ingredientIds },
        { merge: true },
      );
    } else {
      navigation.goBack();
    }
  }

  async function handleSubmit(values: PurchaseDraft): Promise<void> {
    const payload = toPurchasePayload(values, today, riceBowlsPerKg);
    await writeAndClose({
      confirmWrite: () => confirmIfDuplicate(payload),
      write: () => savePurchase(database, payload),
      successMessage: t('purchase.saved', { count: payload.lines.length }),
      closeScreen,
    });
  }

  function handleCancel(): void {
    cancelImport();
    setIsCameraOpen(false);
  }

  async function handleImport(
    acquireImages: ReadRequest['acquireImages'],
  ): Promise<void> {
    const outcome = await importImages(draft, acquireImages);
    if (!outcome) {
      return;
    }
    setIsCameraOpen(false);
    setProblem(outcome.problem);
    if (outcome.problem === 'failed' && draft.rows.length === 0) {
      form.addRow();
    } else if (outcome.draft !== draft) {
      form.actions.updateDraft(outcome.draft);
    }
  }

  function handleSource(source: EntrySource): void {
    setProblem(null);
    handleCancel();
    if (source === 'manual') {
      form.addRow();
    } else if (draft.pages.length >= MAX_IMAGE_COUNT) {
      setProblem('tooManyImages');
    } else if (source === 'camera') {
      setIsCameraOpen(true);
    } else {
      handleImport(() =>
        receiptImageStore.pickImages(MAX_IMAGE_COUNT - draft.pages.length),
      );
    }
  }

  if (isCameraOpen && !progress) {
    return (
      <CameraCapture onCapture={handleImport} onSelectSource={handleSource} />
    );
  }

  const notice = problem && (
    <ImportNotice problem={problem} onDismiss={() => setProblem(null)} />
  );

  const renderStep = (): ReactElement => {
    if (progress) {
      return <ReadingProgress {...progress} onCancel={handleCancel} />;
    }
    if (draft.rows.length === 0 && draft.deletedKeys.length === 0) {
      return (
        <ScrollContent>
          {notice}
          <SourceChooser onSelect={handleSource} />
        </ScrollContent>
      );
    }
    return (
      <>
        <ReviewTable
          form={form}
          listScroll={listScroll}
          onSelectSource={handleSource}
        />
        <ReviewFooter form={form} errorMessage={errorMessage}>
          {notice}
          <FlaggedRowsNotice
            rows={draft.rows}
            onShowRow={listScroll.scrollToIndex}
          />
        </ReviewFooter>
      </>
    );
  };

  return (
    <StackScreen title={t('purchase.addTitle')}>{renderStep()}</StackScreen>
  );
}
