import { spawnSync } from 'node:child_process';

/** Keeps Expo's commands off the network. */
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in view. If it fails, so does this script. */
export function run(command: string, env: Record<string, string> = {}): void {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
