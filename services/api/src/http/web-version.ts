import fastifyStatic from '@fastify/static';
import { notFound } from './problem';
import type { App } from './routes';

/** Metro puts a hash of the content in these names. */
const HASHED = /[\\/](_expo[\\/]static|assets)[\\/]/;
const CACHE_FOR_GOOD = 'public, max-age=31536000, immutable';

/** Serves the app's web export. Any page that is not a file is one of the app's own routes. */
export async function serveWebVersion(app: App, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        const isHashed = HASHED.test(path.slice(folder.length));
        response.setHeader('cache-control', isHashed ? CACHE_FOR_GOOD : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }

  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage =
      method === 'GET' && !url.startsWith('/api/') && headers.accept?.includes('text/html');
    if (folder && isPage) return reply.sendFile('index.html');
    throw notFound();
  });
}
