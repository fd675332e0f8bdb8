import { expect, test } from 'vitest';
import { PRODUCTION } from '../testing/testServices';
import { readSettings } from './settings';

test('with nothing set, the server is local and listens on loopback', () => {
  expect(readSettings({ PUBLIC_URL: '', PORT: '' })).toMatchObject({
    mode: 'local',
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test('local mode leaves loopback only with --lan', () => {
  expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow(/--lan/);
  expect(readSettings({ HOST: '::1' }).HOST).toBe('::1');
  expect(readSettings({}, { lan: true }).HOST).toBe('0.0.0.0');
});

test('PUBLIC_URL makes it production, which names all that it lacks', () => {
  expect(() => readSettings({ PUBLIC_URL: PRODUCTION.PUBLIC_URL })).toThrow(
    /SMTP_URL.*\nSIGNING_KEY/
  );
  expect(
    readSettings({ ...PRODUCTION, PUBLIC_URL: 'https://Dahlias.example/' })
  ).toMatchObject({
    mode: 'production',
    PUBLIC_URL: 'https://dahlias.example',
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'dahlias.example'],
  ['PUBLIC_URL', 'https://dahlias.example/app'],
  ['SMTP_URL', 'mail.example'],
  ['SIGNING_KEY', 'secret'],
  ['DATABASE_URL', 'mysql://db.example'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readSettings({ ...PRODUCTION, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

test('a live Stripe key is sent to no other address', () => {
  const read = STRIPE_SECRET_KEY => () =>
    readSettings({
      ...PRODUCTION,
      STRIPE_SECRET_KEY,
      STRIPE_WEBHOOK_SECRET: 'whsec_example',
      STRIPE_API_URL: 'https://mock.example',
    });
  expect(read('sk_live_example')).toThrow(/STRIPE_API_URL.*test key/);
  expect(read('sk_test_example')).not.toThrow();
});
