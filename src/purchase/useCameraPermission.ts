import { useAppState } from '@react-native-community/hooks';
import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';

/** Requests camera access on mount, and checks again on return from Settings. Null until answered. */
export function useCameraPermission(): boolean | null {
  const { permissions } = useAdapters();
  const appState = useAppState();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    permissions.requestCamera().then(setIsGranted, () => setIsGranted(false));
  }, [permissions]);

  useEffect(() => {
    if (isGranted === false && appState === 'active') {
      permissions.checkCamera().then(setIsGranted, console.warn);
    }
  }, [appState, isGranted, permissions]);

  return isGranted;
}
