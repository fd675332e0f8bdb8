import type { tabs as phoneTabs } from './tabs';

const channel = new BroadcastChannel('dahlia');

export const tabs: typeof phoneTabs = {
  async exclusively(lock, job) {
    // Locks exist only on https and localhost, not in a trial over the LAN.
    await (isSecureContext ? navigator.locks.request(lock, job) : job());
  },
  announce: topic => channel.postMessage(topic),
  listen(topic, listener) {
    const hear = (event: MessageEvent) => event.data === topic && listener();
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
