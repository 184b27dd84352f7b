import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { handleError } from './error-handler';
import { loggerOptions, logRequests, type LogStream } from './logging';
import type { Settings } from './settings';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Room for the longest résumé with every character escaped. */
const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
const CORS_CACHE_SECONDS = 7200;

// No upgrade-insecure-requests, which would break plain http on a local network.
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web writes its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Some clients name JSON as the type of a request with no body. */
function parseJsonBodies(app: FastifyInstance): void {
  // Removed and not refused, so that one odd event cannot block a phone's whole outbox.
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parse(request, body, done)),
  );
}

/** A Fastify instance with everything that is not about a route. */
export async function createHttpServer(settings: Settings, logStream?: LogStream): Promise<Api> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  parseJsonBodies(app);
  logRequests(app);

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // Browsers log an error for these two on plain http.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins.includes('*') ? '*' : settings.corsOrigins,
      methods: ['GET', 'POST', 'DELETE'],
      maxAge: CORS_CACHE_SECONDS,
    });
  }
  return app;
}
