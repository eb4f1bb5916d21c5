import { useAppState } from '@react-native-community/hooks';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useAdapters } from '../../context/AdaptersContext';
import type { ReadRequest } from '../../services/receiptService';
import { colors, radii, spacing } from '../../theme';
import type { CameraHandle, ImagePickResult } from '../../types/adapters';

interface Props {
  onCapture(acquireImages: ReadRequest['acquireImages']): void;
  onUnavailable(): void;
}

export function Viewfinder({ onCapture, onUnavailable }: Props): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useAdapters();
  const isActive = useAppState() !== 'background';
  const camera = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean }>();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const captureImage = async (): Promise<ImagePickResult> => {
    const uri = await camera.current?.capturePhoto();
    return uri ? { status: 'picked', uris: [uri] } : { status: 'cancelled' };
  };

  return (
    <View style={styles.container}>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        isActive={isActive}
        isTorchOn={isTorchOn}
        onReady={setCapabilities}
        onUnavailable={onUnavailable}
      />
      <AppText
        variant="small"
        color="textInverse"
        isCentered
        style={styles.hint}
      >
        {t('camera.hint')}
      </AppText>
      <View style={styles.frame} />
      <View style={styles.controls}>
        <View style={layout.fill} />
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={!capabilities}
          onPress={() => onCapture(captureImage)}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
        <View style={layout.fill}>
          {capabilities?.hasTorch && (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              size={28}
              color={isTorchOn ? 'primary' : 'textInverse'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    margin: spacing.sm,
    borderRadius: radii.header,
    overflow: 'hidden',
    backgroundColor: colors.cameraBackground,
  },
  hint: { padding: spacing.md, backgroundColor: colors.scrim },
  frame: {
    // Taps reach the camera view, which focuses on them.
    pointerEvents: 'none',
    flex: 1,
    marginVertical: spacing.lg,
    marginHorizontal: '12%',
    borderRadius: radii.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.textInverse,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  shutter: {
    padding: spacing.xs,
    borderRadius: 36,
    borderWidth: 4,
    borderColor: colors.textInverse,
  },
  shutterCenter: {
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: colors.textInverse,
  },
});
