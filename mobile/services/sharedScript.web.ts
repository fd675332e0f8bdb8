/** Metro's loader, which fetches each script once. */
declare const __loadBundleAsync: (url: string) => Promise<void>;

/** Loads what the later screens share. Only an exported app names such a script. */
export async function loadSharedScript(): Promise<void> {
  const named = document.querySelector('meta[name=shared-script]');
  const url = named?.getAttribute('content');
  if (url) await __loadBundleAsync(url);
}
