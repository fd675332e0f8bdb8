import { Linking } from 'react-native';

/** Opens the place where the camera can be allowed, if an app may open it. */
export const openCameraSettings: (() => Promise<void>) | undefined = () =>
  Linking.openSettings();
