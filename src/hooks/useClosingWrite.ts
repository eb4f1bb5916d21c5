import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessMessage } from '../components/FlashHost';
import { useConfirmation } from '../context/ConfirmationContext';
import { useWrite, type Write } from './useWrite';

interface Options {
  /** Leaving asks first while this is true. */
  hasChanges?: boolean;
  /** Replaces leaving, for a step inside the screen that Back should close. */
  onBack?: () => void;
}

interface ClosingWrite<Result> {
  /** Resolves to false to abandon the write. */
  confirmWrite?(): Promise<boolean>;
  write: Write<Result>;
  successMessage: string;
  /** Defaults to going back. */
  closeScreen?(result: Result): void;
}

interface ClosingWriter {
  writeAndClose<Result>(closingWrite: ClosingWrite<Result>): Promise<void>;
  deleteAndClose(
    question: { title: string; message: string },
    write: Write<void>,
  ): Promise<void>;
  errorMessage: string | null;
}

/** The write that ends a screen. It succeeds at most once, so a double tap saves once. */
export function useClosingWrite({
  hasChanges = false,
  onBack,
}: Options = {}): ClosingWriter {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { runWrite, errorMessage } = useWrite();
  const status = useRef<'idle' | 'writing' | 'written'>('idle');

  const confirmDiscard = (): Promise<'discard' | null> =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      choices: [{ id: 'discard', label: t('discard.confirm') }],
      cancelLabel: t('discard.cancel'),
    });

  usePreventRemove(hasChanges || onBack !== undefined, async ({ data }) => {
    if (status.current === 'written') {
      navigation.dispatch(data.action);
    } else if (onBack) {
      onBack();
    } else if (status.current === 'idle' && (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const writeAndClose: ClosingWriter['writeAndClose'] = async ({
    confirmWrite = async () => true,
    write,
    successMessage,
    closeScreen = () => navigation.goBack(),
  }) => {
    if (status.current !== 'idle') {
      return;
    }
    status.current = 'writing';
    const isWritten =
      (await confirmWrite()) &&
      (await runWrite(write, result => {
        status.current = 'written';
        showSuccessMessage(successMessage);
        if (navigation.isFocused()) {
          closeScreen(result);
        }
      }));
    if (!isWritten) {
      status.current = 'idle';
    }
  };

  const deleteAndClose: ClosingWriter['deleteAndClose'] = async (
    question,
    write,
  ) => {
    const choices = [{ id: 'delete', label: t('common.delete') }];
    if (await requestConfirmation({ ...question, choices })) {
      await writeAndClose({ write, successMessage: t('common.deleted') });
    }
  };

  return { writeAndClose, deleteAndClose, errorMessage };
}
