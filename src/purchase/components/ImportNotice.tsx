import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SystemSettingsButton } from '../../components/SystemSettingsButton';
import type { ImportProblem } from '../useReceiptImport';

interface Props {
  problem: ImportProblem;
  onDismiss(): void;
}

export function ImportNotice({ problem, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        message={t(`importProblems.${problem}`)}
        actionIcon="close"
        onPress={onDismiss}
      />
      {problem === 'denied' && <SystemSettingsButton />}
    </>
  );
}
