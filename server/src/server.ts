import { join } from 'node:path';
import { GENERAL_ROLE_ID } from '@career/rules/content/role';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './core/clock';
import { openDatabase } from './core/database/open';
import { serveHealth } from './core/health';
import { type Api, createHttpServer } from './core/http';
import type { LogStream } from './core/logging';
import { serveOpenApi } from './core/openapi';
import { createLimiter } from './core/rate-limits';
import type { Settings } from './core/settings';
import { StartupError } from './core/startup-error';
import { serveWebApp } from './core/web';
import { requireSignIn } from './domains/account/guard';
import { accountRoutes, signInRoute } from './domains/account/routes';
import { billingRoutes } from './domains/billing/routes';
import { builtInCoach } from './domains/coach/built-in';
import type { Coach } from './domains/coach/coach';
import { coachRoutes } from './domains/coach/routes';
import { describeFault } from './domains/content/fault';
import { PACKAGE_ROOT } from './domains/content/location';
import { contentRoutes } from './domains/content/routes';
import { type ContentStore, openContentStore } from './domains/content/store';
import { libraryRoutes } from './domains/library/routes';
import { planRoutes } from './domains/plan/routes';
import { reportRoutes } from './domains/report/routes';
import { PdfReader, type PdfReaderOptions } from './domains/resume/pdf/pool';
import { resumeRoutes } from './domains/resume/routes';
import { syncRoutes } from './domains/sync/routes';
import type { Services } from './services';

const MIGRATIONS_DIR = join(PACKAGE_ROOT, 'server', 'drizzle');

const SIGNED_IN_ROUTES = [
  accountRoutes,
  syncRoutes,
  resumeRoutes,
  reportRoutes,
  planRoutes,
  libraryRoutes,
  contentRoutes,
  coachRoutes,
  billingRoutes,
];

export type Server = Api & { services: Services };

export interface ServerOptions {
  settings: Settings;
  /** A parameter and not a setting, so that tests can move time and no normal start can. */
  clock: Clock;
  logStream?: LogStream;
  contentPollMs?: number;
  pdf?: Partial<PdfReaderOptions>;
}

function checkCatalog(content: ContentStore, dir: string): void {
  const { skills, roles } = content.current();
  if (skills.size > 0 && roles.some((role) => role.id === GENERAL_ROLE_ID)) return;
  throw new StartupError(
    `CONTENT_DIR needs skills/ and roles/${GENERAL_ROLE_ID}.json, and ${dir} lacks them.`,
  );
}

async function chooseCoach({ model }: Settings, log: FastifyBaseLogger): Promise<Coach> {
  if (!model) return builtInCoach;
  const { createModelCoach } = await import('./domains/coach/self-hosted/model-coach');
  return createModelCoach(model, (reason) => log.warn({ reason }, 'the model failed'));
}

/** Each service is closed with the server, after the requests under way have been answered. */
async function openServices(app: Api, options: ServerOptions): Promise<Services> {
  const { settings, clock } = options;
  const content = await openContentStore(settings.contentDir, {
    onFault: (fault) => app.log.warn(`Content fault in ${describeFault(fault)}`),
    pollMs: options.contentPollMs,
  });
  app.addHook('onClose', () => content.close());
  checkCatalog(content, settings.contentDir);

  const database = await openDatabase(settings, MIGRATIONS_DIR, (err) =>
    app.log.warn({ err }, 'a database connection was lost'),
  );
  app.addHook('onClose', () => database.close());

  const pdfReader = new PdfReader(options.pdf);
  app.addHook('onClose', () => pdfReader.close());
  const coach = await chooseCoach(settings, app.log);
  return { settings, clock, database, content, coach, pdfReader };
}

async function addRoutes(app: Api, services: Services): Promise<void> {
  const { settings, database } = services;
  const limit = await createLimiter(app, settings.rateLimits, (request) => request.user.id);
  await serveOpenApi(app);
  serveHealth(app, database.db);
  signInRoute(app, services, limit);
  await app.register(async (signedIn: Api) => {
    requireSignIn(signedIn, database.db, limit);
    for (const routes of SIGNED_IN_ROUTES) await routes(signedIn, services);
  });
  await serveWebApp(app, settings.webDir);
}

/** The whole server, ready to `listen` or `inject`. */
export async function buildServer(options: ServerOptions): Promise<Server> {
  const app = await createHttpServer(options.settings, options.logStream);
  try {
    const services = await openServices(app, options);
    await addRoutes(app, services);
    return Object.assign(app, { services });
  } catch (error) {
    await app.close();
    throw error;
  }
}
