import { isIP } from 'node:net';
import { Refusal } from '@dahlia/domain/common/refusal';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isLoopback, type Settings } from '../platform/settings';

const REQUESTS_PER_MINUTE = 3_000;
const PROXY_HEADERS = [
  'forwarded',
  'via',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

/** Another site can point its own name at this machine, but not an address. */
function isOwnHost(url: string, { lan }: Settings): boolean {
  if (!URL.canParse(url)) return false;
  const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
  return isLoopback(host) || (lan && isIP(host) !== 0);
}

/** Local mode gives memberships away, so it must never face the public. */
function refuseOutsiders(
  { headers }: FastifyRequest,
  settings: Settings
): void {
  if (
    PROXY_HEADERS.some(name => name in headers) ||
    !isOwnHost(`http://${headers.host}`, settings)
  )
    throw new Refusal(
      'forbidden',
      'This server is in local mode, and answers only at its own address. Set PUBLIC_URL to serve it through a proxy or a domain name.'
    );
}

export async function protectSite(
  app: FastifyInstance,
  settings: Settings
): Promise<void> {
  const isSecure = settings.PUBLIC_URL?.startsWith('https:') ?? false;
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Skia is WebAssembly, and React Native writes its styles into the page.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Photos are shown and read from the device before they are uploaded.
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        ...(isSecure && { upgradeInsecureRequests: [] }),
      },
    },
    strictTransportSecurity: isSecure,
    xFrameOptions: { action: 'deny' },
    // In development the page comes from Metro, on another port.
    crossOriginResourcePolicy: {
      policy: settings.mode === 'local' ? 'same-site' : 'same-origin',
    },
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header(
      'permissions-policy',
      'camera=(self), microphone=(), geolocation=()'
    );
    if (settings.mode === 'local') refuseOutsiders(request, settings);
  });
  if (settings.mode === 'local')
    await app.register(cors, {
      origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
}

/** Counts by network address. A route tightens it with `config.rateLimit`. */
export async function limitRates(
  api: FastifyInstance,
  settings: Settings
): Promise<void> {
  await api.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    allowList: request => settings.mode === 'local' && isLoopback(request.ip),
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal(
        'too_many',
        `That is more than the ${max} requests allowed for now. Try again in ${after}.`
      ),
  });
}
