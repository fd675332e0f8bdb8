import { api, isUnreachable } from './api';
import { deviceStore } from './deviceStore';

const PREFIX = 'seen/1/';
const ORDER_KEY = `${PREFIX}order`;
const PAGES_KEPT = 300;
/** Past this, a page already seen is better than more waiting. */
const PATIENCE_MS = 4_000;

/** A reply that came from the device says so. */
export type MaybeSeen<Reply> = Reply & { isFromDevice?: true };

let lastWrite: Promise<unknown> = Promise.resolve();

async function keep(key: string, reply: object): Promise<void> {
  const [text = '[]'] = await deviceStore.read([ORDER_KEY]);
  const order = [key, ...(JSON.parse(text) as string[]).filter(k => k !== key)];
  await deviceStore.remove(order.splice(PAGES_KEPT));
  await deviceStore.write([
    [ORDER_KEY, JSON.stringify(order)],
    [key, JSON.stringify(reply)],
  ]);
}

/** Gets a public page, or with no signal the copy from when it was last seen. */
export async function getOrSeen<Reply extends object>(
  url: string,
  params?: object,
  signal?: AbortSignal
): Promise<MaybeSeen<Reply>> {
  const key = PREFIX + api.getUri({ baseURL: '', url, params });
  const [seen] = await deviceStore.read([key]).catch(() => []);
  try {
    const patience = seen && { timeout: PATIENCE_MS };
    const { data } = await api.get<Reply>(url, { params, signal, ...patience });
    // A full device loses only the copy; the page itself is still shown.
    lastWrite = lastWrite.then(() => keep(key, data)).catch(() => undefined);
    return data;
  } catch (error) {
    if (!seen || !isUnreachable(error)) throw error;
    return { ...(JSON.parse(seen) as Reply), isFromDevice: true };
  }
}
