import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../components/AppText';
import { BottomSheet } from '../components/BottomSheet';
import { Button, type ButtonVariant } from '../components/Button';
import { useRequiredContext } from './useRequiredContext';

interface Confirmation<Choice extends string = string> {
  title: string;
  message: string;
  /** `variant` defaults to `danger`. */
  choices: { id: Choice; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

/** Resolves to the chosen id, or to null when the sheet is dismissed. */
type ConfirmationRequester = <Choice extends string>(
  confirmation: Confirmation<Choice>,
) => Promise<Choice | null>;

const ConfirmationContext = createContext<ConfirmationRequester | null>(null);

/** One sheet above the navigator, so that it outlives a screen that its answer closes. */
export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  // Kept after closing, so that the text stays during the exit animation.
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveChoice = useRef<(choiceIndex: number) => void>(null);

  const requestConfirmation = useCallback<ConfirmationRequester>(request => {
    resolveChoice.current?.(-1);
    Keyboard.dismiss();
    setConfirmation(request);
    setIsVisible(true);
    return new Promise(resolve => {
      resolveChoice.current = choiceIndex =>
        resolve(request.choices[choiceIndex]?.id ?? null);
    });
  }, []);

  const closeSheet = (choiceIndex: number): void => {
    setIsVisible(false);
    resolveChoice.current?.(choiceIndex);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      <BottomSheet
        isVisible={isVisible}
        title={confirmation?.title ?? ''}
        onClose={() => closeSheet(-1)}
      >
        <AppText color="textSecondary">{confirmation?.message}</AppText>
        {confirmation?.choices.map(
          ({ id, label, variant = 'danger' }, index) => (
            <Button
              key={id}
              label={label}
              variant={variant}
              onPress={() => closeSheet(index)}
            />
          ),
        )}
        <Button
          label={confirmation?.cancelLabel ?? t('common.cancel')}
          variant="neutral"
          onPress={() => closeSheet(-1)}
        />
      </BottomSheet>
    </ConfirmationContext>
  );
}

export function useConfirmation(): ConfirmationRequester {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
