import { TextDecoder } from '@exodus/bytes/encoding.js';
import { ensureString } from 'ensure-string';

// Node 20's own turns Windows-1252's curly quotes and dashes into control codes.
Object.assign(globalThis, { TextDecoder });

/** Reads UTF-8, UTF-16 with a byte-order mark, and Windows-1252. */
export const textOf = (bytes: Uint8Array): string => ensureString(bytes);
