// Replaces all migrations with one. A database made by the old ones cannot
// follow, so this is only for use before a release.
import { execSync } from 'node:child_process';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';

const SOURCE = 'server/src';
const MIGRATIONS = `${SOURCE}/db/migrations`;

rmSync(MIGRATIONS, { recursive: true, force: true });
execSync('npm run --silent db:generate -- --name schema', { stdio: 'inherit' });

// What Drizzle cannot express stands in a tables.sql beside each tables.ts.
const migration = `${MIGRATIONS}/0000_schema.sql`;
const handWritten = readdirSync(SOURCE)
  .sort()
  .map(feature => `${SOURCE}/${feature}/tables.sql`)
  .filter(file => existsSync(file));
writeFileSync(
  migration,
  [`${SOURCE}/db/extensions.sql`, migration, ...handWritten]
    .map(file => `${readFileSync(file, 'utf8').trim()}\n`)
    .join('--> statement-breakpoint\n')
);
