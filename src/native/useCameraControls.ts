import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { CameraPhotoOutput, CameraRef } from 'react-native-vision-camera';
import type { CameraViewProps } from '../types/adapters';
import { convertPathToUri } from './fileSystem';

interface CameraControls {
  ref: RefObject<CameraRef | null>;
  onStarted(): void;
  onStopped(): void;
  onError(): void;
}

/** Returns the props that connect the library's `Camera` to `CameraViewProps`. */
export function useCameraControls(
  photoOutput: CameraPhotoOutput,
  { ref, isTorchOn, onReady, onUnavailable }: CameraViewProps,
): CameraControls {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto(): Promise<string> {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput],
  );

  // The `torchMode` prop is not used because it reports a rejection to
  // `onError`. Android rejects before the session starts, without a flash unit,
  // and when a newer call supersedes one; the camera still works in each case.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  return {
    ref: cameraRef,
    onStarted: () => {
      setIsRunning(true);
      onReady({
        hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false,
      });
    },
    onStopped: () => setIsRunning(false),
    onError: () => onUnavailable(),
  };
}
