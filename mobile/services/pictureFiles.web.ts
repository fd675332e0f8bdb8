import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { api } from './api';
import type { pictureFiles as phoneFiles, Shelf } from './pictureFiles';

interface Entry {
  name: string;
  blob: Blob;
  savedAt: number;
}

const store = createStore('dahlia-pictures', 'pictures');

const keyOf = ({ accountId, kind }: Shelf, name: string) =>
  `${accountId}/${kind}/${name}`;

const allOn = (shelf: Shelf) =>
  IDBKeyRange.bound(keyOf(shelf, ''), keyOf(shelf, '\uffff'));

const put = (shelf: Shelf, name: string, blob: Blob) =>
  set(keyOf(shelf, name), { name, blob, savedAt: Date.now() }, store);

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const pictureFiles: typeof phoneFiles = {
  keep: async (shelf, name, uri) => put(shelf, name, await blobAt(uri)),

  async download(shelf, name, path) {
    const options = { responseType: 'blob', timeout: 120_000 } as const;
    const { data } = await api.get<Blob>(path, options);
    // A full disk is no reason not to show it.
    await put(shelf, name, data).catch(() => undefined);
    return URL.createObjectURL(data);
  },

  async open(shelf, name) {
    const entry = await get<Entry>(keyOf(shelf, name), store);
    return entry && URL.createObjectURL(entry.blob);
  },

  release: uri => URL.revokeObjectURL(uri),

  async list(shelf) {
    const entries = await store('readonly', pictures =>
      promisifyRequest<Entry[]>(pictures.getAll(allOn(shelf)))
    );
    return entries.map(({ blob, ...rest }) => ({ ...rest, bytes: blob.size }));
  },

  remove: (shelf, names) =>
    delMany(
      names.map(name => keyOf(shelf, name)),
      store
    ),

  clear: shelf =>
    store('readwrite', pictures => {
      pictures.delete(allOn(shelf));
      return promisifyRequest(pictures.transaction);
    }),

  formPart: blobAt,
};
