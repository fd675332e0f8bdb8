import { z } from 'zod';

/** One-line settings write a key's line breaks as \n. */
const privateKey = z
  .string()
  .includes('BEGIN PRIVATE KEY', 'must be a private key in PEM form')
  .overwrite(pem => pem.replaceAll('\\n', '\n'))
  .optional();
const address = (usual: string) =>
  z.url('must be a web address').default(usual);

/** Sign in with Apple and the two stores. Each is off until its keys are set. */
export const STORE_VARIABLES = {
  APP_ID: z.string().default('app.dahliagrower.companion'),
  GARDEN_PLUS_PRODUCT: z.string().default('garden_plus'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKey,
  APPLE_ID_URL: address('https://appleid.apple.com'),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKey,
  APP_STORE_URL: address('https://api.storekit.itunes.apple.com'),
  GOOGLE_CLIENT_EMAIL: z.string().optional(),
  GOOGLE_KEY_ID: z.string().optional(),
  GOOGLE_PRIVATE_KEY: privateKey,
  GOOGLE_TOKEN_URL: address('https://oauth2.googleapis.com/token'),
  GOOGLE_PLAY_URL: address('https://androidpublisher.googleapis.com'),
};
