import { deviceStore } from './deviceStore';
import type { keychain as phoneKeychain } from './keychain';

const KEY = 'signIn/token';

/** A browser has no keychain, so the token lies with the site's other data. */
export const keychain: typeof phoneKeychain = {
  read: async () => (await deviceStore.read([KEY]))[0] ?? null,
  write: token => deviceStore.write([[KEY, token]]),
  clear: () => deviceStore.remove([KEY]),
};
