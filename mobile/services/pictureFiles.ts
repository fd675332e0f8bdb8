import { Directory, File, Paths } from 'expo-file-system';
import { API_URL } from '@/config/server';
import { api } from './api';

/**
 * A picture's place on the device. `own` holds photos taken here; the system
 * may empty `thumb` and `full`, which hold pictures seen on the server.
 */
export interface Shelf {
  accountId: string;
  kind: 'own' | 'thumb' | 'full';
}

export interface StoredPicture {
  name: string;
  bytes: number;
  savedAt: number;
}

const folderOf = ({ accountId, kind }: Shelf) =>
  new Directory(
    kind === 'own' ? Paths.document : Paths.cache,
    'pictures',
    accountId,
    kind
  );

const fileOf = (shelf: Shelf, name: string) =>
  new File(folderOf(shelf), `${name}.jpg`);

/** A file gets its name only once it is whole. */
async function fill(
  shelf: Shelf,
  name: string,
  write: (partial: File) => Promise<unknown>
): Promise<void> {
  folderOf(shelf).create({ intermediates: true, idempotent: true });
  const partial = fileOf(shelf, `${name}.partial`);
  await write(partial);
  await partial.move(fileOf(shelf, name), { overwrite: true });
}

export const pictureFiles = {
  keep: (shelf: Shelf, name: string, uri: string): Promise<void> =>
    fill(shelf, name, partial =>
      new File(uri).copy(partial, { overwrite: true })
    ),

  /** Fetches a path of the API, keeps it, and gives an address to show. */
  async download(shelf: Shelf, name: string, path: string): Promise<string> {
    const { Authorization } = api.defaults.headers.common;
    await fill(shelf, name, partial =>
      File.downloadFileAsync(API_URL + path, partial, {
        headers: typeof Authorization === 'string' ? { Authorization } : {},
        idempotent: true,
      })
    );
    return fileOf(shelf, name).uri;
  },

  /** An address to show or upload, until it is given to `release`. */
  async open(shelf: Shelf, name: string): Promise<string | undefined> {
    const file = fileOf(shelf, name);
    return file.exists ? file.uri : undefined;
  },

  release: (_uri: string): void => undefined,

  async list(shelf: Shelf): Promise<StoredPicture[]> {
    const folder = folderOf(shelf);
    return (folder.exists ? folder.list() : [])
      .filter(entry => entry instanceof File)
      .map(file => ({
        name: file.name.replace(/\.jpg$/, ''),
        bytes: file.size,
        savedAt: file.lastModified ?? 0,
      }));
  },

  async remove(shelf: Shelf, names: string[]): Promise<void> {
    for (const file of names.map(name => fileOf(shelf, name))) {
      if (file.exists) file.delete();
    }
  },

  async clear(shelf: Shelf): Promise<void> {
    const folder = folderOf(shelf);
    if (folder.exists) folder.delete();
  },

  /** React Native's FormData reads a file from such an object. */
  formPart: async (uri: string): Promise<Blob> =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
