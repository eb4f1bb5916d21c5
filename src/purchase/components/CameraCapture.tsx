import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { LoadingIndicator } from '../../components/QueryContent';
import { ScrollContent, StackScreen } from '../../components/Screen';
import { SystemSettingsButton } from '../../components/SystemSettingsButton';
import type { ReadRequest } from '../../services/receiptService';
import { useCameraPermission } from '../useCameraPermission';
import { SOURCE_ICONS, type EntrySource } from './SourceChooser';
import { Viewfinder } from './Viewfinder';

interface Props {
  onCapture(acquireImages: ReadRequest['acquireImages']): void;
  onSelectSource(source: EntrySource): void;
}

const ALTERNATIVE_SOURCES = ['library', 'manual'] as const;

export function CameraCapture({
  onCapture,
  onSelectSource,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isGranted = useCameraPermission();
  const [isAvailable, setIsAvailable] = useState(true);

  const renderContent = (): ReactElement => {
    if (isGranted === null) {
      return <LoadingIndicator />;
    }
    if (isGranted && isAvailable) {
      return (
        <Viewfinder
          onCapture={onCapture}
          onUnavailable={() => setIsAvailable(false)}
        />
      );
    }
    return (
      <ScrollContent>
        <EmptyState
          icon="camera-outline"
          message={t(isGranted ? 'camera.unavailable' : 'camera.denied')}
        >
          {!isGranted && <SystemSettingsButton />}
        </EmptyState>
        <ButtonRow
          buttons={ALTERNATIVE_SOURCES.map(source => ({
            label: t(`sources.${source}`),
            icon: SOURCE_ICONS[source],
            onPress: () => onSelectSource(source),
          }))}
        />
      </ScrollContent>
    );
  };

  return <StackScreen title={t('camera.title')}>{renderContent()}</StackScreen>;
}
