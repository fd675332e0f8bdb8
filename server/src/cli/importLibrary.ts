import {
  importVarieties,
  loadStarterList,
  readListFile,
} from '../library/load';
import { typedPath, withServices } from './withServices';

export async function importLibrary(
  file: string,
  { dryRun = false } = {}
): Promise<void> {
  const bytes = await readListFile(typedPath(file));
  await withServices(async ({ db, log }) => {
    await loadStarterList(db);
    const { added, updated, unchanged, total, ignoredColumns, unreadTabs } =
      await importVarieties(db, bytes, { dryRun });
    log.info(
      dryRun
        ? `Dry run, so nothing was saved: ${added} to add, ${updated} to update, ${unchanged} unchanged. The Library would hold ${total} varieties.`
        : `${added} added, ${updated} updated, ${unchanged} unchanged. The Library holds ${total} varieties.`
    );
    if (ignoredColumns.length > 0)
      log.info(`Columns that were not read: ${ignoredColumns.join(', ')}.`);
    if (unreadTabs.length > 0)
      log.info(`Tabs that were not read: ${unreadTabs.join(', ')}.`);
  });
}
