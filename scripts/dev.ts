// The server and Metro together, each reloading when its source changes.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ??
  `http://localhost:${process.env.PORT ?? 3000}`;

const children = [
  spawn(
    process.execPath,
    [
      resolve('tsx/cli'),
      'watch',
      '--clear-screen=false',
      'server/src/main.ts',
      ...process.argv.slice(2),
    ],
    // The keyboard is Metro's.
    { stdio: ['ignore', 'inherit', 'inherit'] }
  ),
  spawn(process.execPath, [resolve('expo/bin/cli'), 'start'], {
    cwd: 'mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  }),
];

const stopAll = () => children.forEach(child => child.kill());
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
for (const child of children)
  child.on('exit', code => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
