import path from 'node:path';
import { Refusal } from '@dahlia/domain/common/refusal';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Metro puts a hash of the contents in the name of each script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** A page of the app, as opposed to an API call or a file that is gone. */
function isAppPage({ method, url, headers }: FastifyRequest): boolean {
  const [pathname = ''] = url.split('?');
  return (
    (method === 'GET' || method === 'HEAD') &&
    !/^\/api(\/|$)/.test(pathname) &&
    (path.extname(pathname) === '' || !!headers.accept?.includes('text/html'))
  );
}

/** Serves the built web app, if there is one, and answers all that is left. */
export async function serveWebApp(
  app: FastifyInstance,
  root?: string
): Promise<void> {
  if (root)
    await app.register(staticFiles, {
      root,
      dotfiles: 'ignore',
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          HASHED_NAME.test(path.basename(file))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache'
        ),
    });

  app.setNotFoundHandler((request, reply) => {
    if (root && isAppPage(request)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
