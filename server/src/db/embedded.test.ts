import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { users } from '../accounts/tables';
import { openEmbedded } from './embedded';

test('a half-made folder is made again, and each commit reaches the disk', async () => {
  const dataDir = fs.mkdtempSync(path.join(tmpdir(), 'dahlia-'));
  fs.mkdirSync(path.join(dataDir, 'database.new'));
  fs.writeFileSync(path.join(dataDir, 'database.new/PG_VERSION'), '');
  const { db, close } = await openEmbedded(dataDir);
  onTestFinished(() =>
    close().then(() => fs.rmSync(dataDir, { recursive: true }))
  );

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (const name of ['ann', 'ben', 'cy']) {
    fsync.mockClear();
    await db
      .insert(users)
      .values({ email: `${name}@example.com`, createdAt: new Date() });
    expect(fsync).toHaveBeenCalled();
  }
});
