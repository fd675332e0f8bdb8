import { expect, test } from 'vitest';
import { libraryState } from '../library/tables';
import { terminalLog } from '../platform/log';
import { scratchPostgres } from '../testing/testDatabase';
import { openPostgres } from './postgres';

const serverUrl = process.env.TEST_DATABASE_URL;

test.runIf(serverUrl)('servers that start together migrate once', async () => {
  const { url, drop } = await scratchPostgres(serverUrl);
  const connections = await Promise.all(
    [1, 2, 3, 4].map(() => openPostgres(url, terminalLog))
  );
  for (const { db, close } of connections) {
    expect(await db.$count(libraryState)).toBe(1);
    await close();
  }
  await drop();
});
