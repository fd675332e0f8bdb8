import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A development build looks for the server on the machine that runs Metro. */
const metroHost = () =>
  Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The web app calls the server that it came from. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_API_URL ??
  (Platform.OS === 'web' ? '' : `http://${metroHost()}:3000`);

export const API_URL = `${SERVER_URL}/api`;
