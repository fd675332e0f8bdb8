import type { FastifyRequest } from 'fastify';
import type { Settings } from './settings';

/** Where links lead. In local mode a caller keeps the address that it used. */
export const siteUrlOf = (
  { PUBLIC_URL, PORT }: Settings,
  request?: FastifyRequest
): string => PUBLIC_URL ?? `http://${request?.host ?? `127.0.0.1:${PORT}`}`;
