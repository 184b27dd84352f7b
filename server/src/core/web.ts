import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function isPageNavigation({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  const wantsPage = headers.accept?.includes('text/html') ?? false;
  return (method === 'GET' || method === 'HEAD') && wantsPage && extname(path) === '';
}

/** Serves the web build, where there is one, and answers every address that has no route. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  const isBuilt = existsSync(join(root, 'index.html'));
  if (isBuilt) {
    await app.register(serveStatic, {
      root,
      setHeaders(reply, path) {
        const policy = HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        void reply.header('cache-control', policy);
      },
    });
  } else {
    app.log.warn(`There is no web build in ${root}, so only the API is served.`);
  }
  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && isPageNavigation(request)) return reply.sendFile('index.html');
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
}
