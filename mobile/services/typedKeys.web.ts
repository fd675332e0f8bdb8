/**
 * Hands over keys typed outside any field, until the returned function is
 * called. `handle` tells whether it used the key.
 */
export function onTypedKey(handle: (key: string) => boolean): () => void {
  const listener = (event: KeyboardEvent) => {
    const focused = document.activeElement as HTMLElement | null;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (focused?.matches('input, textarea, select')) return;
    // Enter belongs to a focused button, and a held key must not run on.
    if (event.key === 'Enter' && focused?.matches('button')) return;
    if (event.repeat && !event.key.startsWith('Arrow')) return;
    if (!handle(event.key)) return;
    event.preventDefault();
    focused?.blur();
  };
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}
