import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

/** Where the sign-in token is kept between runs. */
export const keychain = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
