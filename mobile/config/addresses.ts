import Constants from 'expo-constants';
import { createURL } from 'expo-linking';

/** A development build looks for the server on the machine that runs Metro. */
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const DEFAULT_SERVER_URL: string = `http://${metroHost}:3000`;

/** How the links that open this app begin. */
export const LINK_PREFIXES = [createURL('/')];
