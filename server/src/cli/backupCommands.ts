import { backUp } from '../backup/backUp';
import { counted, inWords } from '../backup/contents';
import { checkBackup } from '../backup/format';
import { restore } from '../backup/restore';
import { SetupError } from '../platform/setupError';
import { typedPath, withServices } from './withServices';

export const backupCommand = (typed: string) =>
  withServices(async services => {
    const file = typedPath(typed);
    const stopping = new AbortController();
    const stop = () => stopping.abort();
    process.once('SIGINT', stop).once('SIGTERM', stop);

    const { missing, ...contents } = await backUp(
      services,
      file,
      stopping.signal
    );
    services.log.info(`Backed up ${inWords(contents)} to ${file}.`);
    if (missing > 0)
      throw new SetupError(
        `It lacks ${counted(missing, 'picture')} in use, whose files were not found. Check DATA_DIR and S3_URL.`
      );
  });

export async function restoreCommand(
  typed: string,
  { replace }: { replace?: boolean }
): Promise<void> {
  const file = typedPath(typed);
  // Before the database is opened, which would create or migrate it.
  const manifest = await checkBackup(file);
  await withServices(async services => {
    const report = await restore(services, file, { replace, manifest });
    const lines = [
      `Restored ${inWords(report.contents)}, as of ${report.createdAt}.`,
      'Everyone signs in again, and their phones then send what they did since.',
      `Once started, the server checks ${counted(report.openOrders, 'open order')} with the card processor, and reports payments for any that the backup lacks.`,
      ...report.revived.map(
        email => `${email} was deleted since, but is back for its open orders.`
      ),
    ];
    if (!report.hasSameKey)
      lines.push(
        "The signing key differs from the backup's. Start with that one if accounts were made since, or they will not get their work back."
      );
    services.log.info(lines.join('\n'));
  });
}
