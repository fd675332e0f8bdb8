import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** `broken` is a camera that is missing, or in use by another app. */
type CameraAccess = 'asking' | 'granted' | 'denied' | 'broken';

const ask = (): Promise<CameraAccess> =>
  Camera.requestCameraPermissionsAsync().then(
    ({ granted }) => (granted ? 'granted' : 'denied'),
    () => 'broken'
  );

/** Asks for the camera, and notices when it was allowed in the settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const askAgain = useCallback(() => void ask().then(setAccess), []);
  const markBroken = useCallback(() => setAccess('broken'), []);

  useEffect(askAgain, [askAgain]);
  useEffect(() => {
    if (access !== 'denied') return undefined;
    const watch = AppState.addEventListener('change', async state => {
      if (state !== 'active') return;
      const now = await Camera.getCameraPermissionsAsync().catch(() => null);
      if (now?.granted) setAccess('granted');
    });
    return () => watch.remove();
  }, [access]);

  return { access, askAgain, markBroken };
}
