import { decodeJwt } from 'jose';
import { z } from 'zod';
import { callProvider, signedClaims } from '../platform/providers';
import {
  type AskStore,
  storeAnswer,
  storeNotSetUp,
  unknownReceipt,
} from './store';

const ACTIVE = 1;
const IN_GRACE = 4;

/** These come straight from Apple over TLS, so their signatures add nothing. */
const signed = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((jws: string) => decodeJwt(jws), z.object(shape));

const latestSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signed({
    bundleId: z.string(),
    productId: z.string(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
    appAccountToken: z.string().toLowerCase().optional(),
  }),
  signedRenewalInfo: signed({ gracePeriodExpiresDate: z.number().optional() }),
});
const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(latestSchema) })),
});

/** The receipt is any transaction id of the subscription. */
export const askAppStore: AskStore = async ({ settings, clock }, receipt) => {
  const {
    APP_STORE_ISSUER_ID: iss,
    APP_STORE_KEY_ID: kid,
    APP_STORE_PRIVATE_KEY: pem,
  } = settings;
  if (!iss || !kid || !pem) throw storeNotSetUp();
  if (!/^\d{1,30}$/.test(receipt)) throw unknownReceipt();

  const claims = { iss, aud: 'appstoreconnect-v1', bid: settings.APP_ID };
  const token = await signedClaims(clock, { alg: 'ES256', kid, pem }, claims);
  const reply = await callProvider(
    'The App Store',
    `${settings.APP_STORE_URL}/inApps/v1/subscriptions/${receipt}`,
    { headers: { authorization: `Bearer ${token}` } }
  );
  const [latest] = statusesSchema
    .parse(await storeAnswer(reply))
    .data.flatMap(group => group.lastTransactions)
    .filter(
      ({ signedTransactionInfo: { bundleId, productId } }) =>
        bundleId === settings.APP_ID &&
        productId === settings.GARDEN_PLUS_PRODUCT
    )
    .sort(
      (a, b) =>
        b.signedTransactionInfo.expiresDate -
        a.signedTransactionInfo.expiresDate
    );
  if (!latest) throw unknownReceipt();

  const {
    status,
    signedTransactionInfo: paid,
    signedRenewalInfo: renewal,
  } = latest;
  const end =
    status === IN_GRACE
      ? renewal.gracePeriodExpiresDate
      : status === ACTIVE && paid.expiresDate;
  return {
    id: latest.originalTransactionId,
    userId: paid.appAccountToken,
    until: end && !paid.revocationDate ? new Date(end) : null,
  };
};
