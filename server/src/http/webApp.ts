import { existsSync } from 'node:fs';
import staticFiles from '@fastify/static';
import { API_PREFIX } from '@mileage/core/api';
import { Refusal } from '@mileage/core/schemas';
import type { FastifyInstance } from 'fastify';

const FINGERPRINTED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the web build. The app routes in the browser, so any other page is its index. */
export async function registerWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const built = existsSync(folder);
  if (built) {
    await app.register(staticFiles, {
      root: folder,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          FINGERPRINTED.test(path.replace(/\.(br|gz)$/, ''))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!built || !wantsPage || request.url.startsWith(`${API_PREFIX}/`)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
