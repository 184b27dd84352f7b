import { once } from 'node:events';
import { parseArgs } from 'node:util';
import type { Api } from '../core/http';
import { readSettings, type Settings } from '../core/settings';
import { StartupError } from '../core/startup-error';
import { PACKAGE_ROOT } from '../domains/content/location';

const HELP = `Usage: career-skills serve

Serves the API and the web app until it is stopped. Settings are environment variables:

  HOST, PORT      Where to listen (default: 127.0.0.1 and 8080)
  DATA_DIR        The embedded database's folder (default: .data)
  DATABASE_URL    A PostgreSQL database to use instead
  CONTENT_DIR     The content store (default: the shipped content)
  COACH_URL       A self-hosted model server, with COACH_MODEL (default: the built-in coach)

docs/production.md lists them all.`;

/** Longer than the slowest request, a model's. */
const SHUTDOWN_LIMIT_MS = 30_000;

async function listen(app: Api, { host, port }: Settings): Promise<void> {
  try {
    await app.listen({ host, port, listenTextResolver: (address) => `Serving at ${address}` });
  } catch (error) {
    await app.close();
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') {
      throw new StartupError(`Port ${port} is in use. Stop what is using it, or set another PORT.`);
    }
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`);
  }
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env, PACKAGE_ROOT);
  const { buildServer } = await import('../server');
  const app = await buildServer({ settings, clock: Date.now });
  // npm passes Ctrl-C on to a process that already got it, so a second signal must not kill.
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  const stopped = once(stop.signal, 'abort');
  await listen(app, settings);
  await stopped;
  app.log.info('Finishing the requests under way');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_LIMIT_MS).unref();
  // A connection that falls idle from here on would otherwise be kept alive for its client.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await app.close();
}

export async function run(args: string[]): Promise<number> {
  const { values } = parseArgs({ args, options: { help: { type: 'boolean', short: 'h' } } });
  if (values.help) {
    console.log(HELP);
    return 0;
  }
  try {
    await serve();
    return 0;
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(`career-skills: ${error.message}`);
    return 1;
  }
}
