import type { ReactElement } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../types/adapters';
import { useCameraControls } from '../useCameraControls';

export function CameraView(props: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const controls = useCameraControls(photoOutput, props);

  return (
    <Camera
      {...controls}
      style={props.style}
      isActive={props.isActive}
      // Given a position, the session reports a missing camera to `onError`.
      device="back"
      outputs={[photoOutput]}
      // The motion sensor is ambiguous for a phone held flat above a receipt.
      orientationSource="interface"
      enableNativeTapToFocusGesture
    />
  );
}
