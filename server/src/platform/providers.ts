import { Refusal } from '@dahlia/domain/common/refusal';
import { importPKCS8, type JWTPayload, SignJWT } from 'jose';
import type { Clock } from './clock';

const PATIENCE_MS = 15_000;

/** Calls Apple or Google. Silence and their own faults become one refusal. */
export async function callProvider(
  name: string,
  url: string,
  request: RequestInit
): Promise<Response> {
  const signal = AbortSignal.timeout(PATIENCE_MS);
  const reply = await fetch(url, { ...request, signal }).catch(() => null);
  if (reply && reply.status < 500 && reply.status !== 429) return reply;
  throw new Refusal(
    'provider_down',
    `${name} is not answering. Try again in a few minutes.`
  );
}

/** A short-lived token that proves this server to a provider. */
export async function signedClaims(
  clock: Clock,
  key: { alg: 'ES256' | 'RS256'; kid: string; pem: string },
  claims: JWTPayload
): Promise<string> {
  const now = Math.floor(clock.now().getTime() / 1000);
  return new SignJWT({ ...claims, iat: now, exp: now + 600 })
    .setProtectedHeader({ alg: key.alg, kid: key.kid, typ: 'JWT' })
    .sign(await importPKCS8(key.pem, key.alg));
}
