import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Unlike `randomUUID`, this also works on a page served over plain http. */
export const newId = (): string =>
  v4({ random: getRandomValues(new Uint8Array(16)) });
