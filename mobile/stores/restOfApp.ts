import { loadSharedScript } from '@/services/sharedScript';

let stopFollowing: (() => void) | undefined;

/** Loads the garden's code, which the Library does without, and starts it once. */
export async function loadRestOfApp(): Promise<void> {
  await loadSharedScript();
  const { followAccount } = await import('./followAccount');
  stopFollowing ??= followAccount();
}

/** Runs an `import()`, which may need the rest of the app, and resolves after both. */
export async function withRestOfApp<Module>(
  load: () => Promise<Module>
): Promise<Module> {
  await loadSharedScript();
  const [module] = await Promise.all([load(), loadRestOfApp()]);
  return module;
}

export function stopRestOfApp(): void {
  stopFollowing?.();
  stopFollowing = undefined;
}
