import {
  importVarieties,
  loadStarterList,
  readListFile,
} from '../library/load';
import { typedPath, withServices } from './withServices';

export async function importLibrary(file: string): Promise<void> {
  const bytes = await readListFile(typedPath(file));
  await withServices(async ({ db, log }) => {
    await loadStarterList(db);
    const { added, updated, unchanged, total, ignoredColumns } =
      await importVarieties(db, bytes);
    log.info(
      `${added} added, ${updated} updated, ${unchanged} unchanged. The Library holds ${total} varieties.`
    );
    if (ignoredColumns.length > 0)
      log.info(`Columns that were not read: ${ignoredColumns.join(', ')}.`);
  });
}
