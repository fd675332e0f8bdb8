/** Listens for Escape, until the returned function is called. */
export function onDismissKey(dismiss: () => void): () => void {
  const listener = (event: KeyboardEvent) => {
    if (event.key === 'Escape') dismiss();
  };
  // Captured, because text inputs stop their key events from bubbling.
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}
