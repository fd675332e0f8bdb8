/** Installs the service worker that lets any page reload with no signal. */
export function keepAppOffline(): void {
  // Browsers offer service workers only on HTTPS and localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
