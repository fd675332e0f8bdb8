import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openDataFolder } from './dataFolder';

let project;
beforeEach(() => {
  project = mkdtempSync(path.join(tmpdir(), 'dahlia-'));
});
afterEach(() => rmSync(project, { recursive: true }));

test('data is never kept where an install would erase it', async () => {
  await expect(
    openDataFolder(path.join(project, 'node_modules/dahlia/data'))
  ).rejects.toThrow(/inside node_modules/);
  expect(readdirSync(project)).toEqual([]);
});

test('a file in the way is named', async () => {
  writeFileSync(path.join(project, 'data'), '');
  await expect(openDataFolder(path.join(project, 'data'))).rejects.toThrow(
    /data cannot be made \(EEXIST\)/
  );
});

test('a new folder keeps itself out of git, and an old one is left alone', async () => {
  await openDataFolder(project);
  await openDataFolder(path.join(project, 'data'));
  expect(readdirSync(project)).toEqual(['data']);
  expect(readFileSync(path.join(project, 'data/.gitignore'), 'utf8')).toBe(
    '*\n'
  );
});
