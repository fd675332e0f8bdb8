import { networkInterfaces } from 'node:os';
import { outboxOf } from '../mail/transport';
import type { Settings } from '../platform/settings';
import { DEMO_GREETING, prepareDemo } from '../sample/demo';
import { type RunningServer, startServer } from '../server';
import { withServices } from './withServices';

const lanAddresses = (port: number) =>
  Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);

function greeting(settings: Settings, server: RunningServer): string {
  const lines = [`Dahlia Grower Companion is running at ${server.url}`];
  if (settings.mode === 'production')
    lines.push(`Production mode, for ${settings.PUBLIC_URL}`);
  else
    lines.push(
      'Local mode: sign-in codes are printed here, and no money moves.',
      `Data is kept in ${settings.DATA_DIR}`,
      ...(settings.SMTP_URL ? [] : [`Mail is written to ${outboxOf(settings)}`])
    );
  if (settings.lan)
    lines.push(
      ...lanAddresses(server.port).map(url => `On this network: ${url}`)
    );
  if (!server.servesWebApp)
    lines.push(
      'Only the API is served. `npm run build:web` builds the web app.'
    );
  return lines.join('\n');
}

const PARENT = process.ppid;
const { npm_lifecycle_event, npm_lifecycle_script = '' } = process.env;
const isRunByNpm =
  npm_lifecycle_script.includes('main.ts') ||
  (npm_lifecycle_event === 'npx' && npm_lifecycle_script.includes('dahlia'));

const stopSignal = () =>
  new Promise<void>(stop => {
    process.on('SIGINT', stop).on('SIGTERM', stop);
    // npm passes a signal only to its shell, which dies without passing it on.
    if (isRunByNpm)
      setInterval(() => process.ppid !== PARENT && stop(), 200).unref();
  });

export const serve = (options: { lan?: boolean; demo?: boolean }) =>
  withServices(async services => {
    if (options.demo) await prepareDemo(services);
    const server = await startServer(services);
    const stopped = stopSignal();
    services.log.info(greeting(services.settings, server));
    if (options.demo) services.log.info(DEMO_GREETING);
    await stopped;
    await server.stop();
  }, options);
