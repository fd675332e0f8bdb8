import {
  createStore,
  delMany,
  getMany,
  promisifyRequest,
  setMany,
} from 'idb-keyval';
import type { deviceStore as phoneStore } from './deviceStore';

const store = createStore('dahlia', 'texts');

/** AsyncStorage on the web is localStorage, too small for a garden. */
export const deviceStore: typeof phoneStore = {
  keys: prefix =>
    store('readonly', async texts => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await promisifyRequest(texts.getAllKeys(range))).map(String);
    }),
  read: async keys => (keys.length > 0 ? getMany<string>(keys, store) : []),
  write: entries => setMany(entries, store),
  remove: keys => delMany(keys, store),
};
