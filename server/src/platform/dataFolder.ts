import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from './setupError';

/** Makes DATA_DIR if it is new, private to its owner and hidden from git. */
export async function openDataFolder(folder: string): Promise<void> {
  if (folder.split(path.sep).includes('node_modules'))
    throw new SetupError(
      `${folder} is inside node_modules, where the next install would erase it. Start from another folder, or set DATA_DIR.`
    );
  const made = await mkdir(folder, { recursive: true, mode: 0o700 }).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(
        `The folder ${folder} cannot be made (${code}). Start from another folder, or set DATA_DIR.`
      );
    }
  );
  if (made) await writeFile(path.join(folder, '.gitignore'), '*\n');
}
