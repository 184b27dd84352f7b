import { statSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import * as z from 'zod/mini';
import { StartupError } from './startup-error';

/** No debug or trace: at those levels, plugins log a request's headers, with its token. */
const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
/** The app gives up after 30 s, and should get the server's own answer before that. */
const MAX_COACH_TIMEOUT_MS = 28_000;

export interface ModelSettings {
  url: string;
  model: string;
  apiKey: string | undefined;
  timeoutMs: number;
}

/** Requests a minute: for each address at sign-in, and otherwise for each learner. */
export interface RateLimits {
  signIn: number;
  user: number;
  coach: number;
  pdf: number;
}

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  contentDir: string;
  webDir: string;
  testPurchases: boolean;
  trustedProxies: string[];
  corsOrigins: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  rateLimits: RateLimits;
  model: ModelSettings | null;
}

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  const isInRange = (text: string): boolean => /^\d+$/.test(text) && +text >= min && +text <= max;
  return z.pipe(z.string().check(z.refine(isInRange, error)), z.transform(Number));
}

function listOf(isEntry: (entry: string) => boolean, error: string) {
  const split = (text: string): string[] => text.split(',').map((entry) => entry.trim());
  return z.pipe(
    z.string().check(z.refine((text) => split(text).every(isEntry), error)),
    z.transform(split),
  );
}

function isProxy(entry: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
  const family = isIP(address);
  if (family === 0) return PROXY_RANGES.includes(entry);
  return +bits > 0 && +bits <= (family === 4 ? 32 : 128);
}

function isOrigin(entry: string): boolean {
  return entry === '*' || (URL.canParse(entry) && new URL(entry).origin === entry);
}

function isDirectory(path: string): boolean {
  try {
    return statSync(path).isDirectory();
  } catch {
    return false;
  }
}

const directory = z.string().check(z.refine(isDirectory, 'must be a folder that exists'));
const perMinute = wholeNumber(1, 1_000_000_000);

const environmentSchema = z.partial(
  z.object({
    NODE_ENV: z.string(),
    HOST: z.string(),
    PORT: wholeNumber(0, 65_535),
    DATA_DIR: z.string(),
    DATABASE_URL: z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')),
    CONTENT_DIR: directory,
    WEB_DIR: directory,
    TEST_PURCHASES: z.enum(['0', '1'], 'must be 0 or 1'),
    TRUST_PROXY: listOf(isProxy, 'must list the addresses of your proxies, such as 10.0.0.0/8'),
    CORS_ORIGINS: listOf(isOrigin, 'must list origins, such as https://app.example.com, or be *'),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
    RATE_LIMIT_SIGN_IN: perMinute,
    RATE_LIMIT_USER: perMinute,
    RATE_LIMIT_COACH: perMinute,
    RATE_LIMIT_PDF: perMinute,
    COACH_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }),
    COACH_MODEL: z.string(),
    COACH_API_KEY: z.string(),
    COACH_TIMEOUT_MS: wholeNumber(1, MAX_COACH_TIMEOUT_MS),
  }),
);
type Environment = z.infer<typeof environmentSchema>;

function modelSettings(env: Environment): ModelSettings | null {
  if (!env.COACH_URL) return null;
  if (!env.COACH_MODEL) throw new StartupError('COACH_URL needs COACH_MODEL, the name of a model.');
  return {
    url: env.COACH_URL,
    model: env.COACH_MODEL,
    apiKey: env.COACH_API_KEY,
    timeoutMs: env.COACH_TIMEOUT_MS ?? 25_000,
  };
}

function checkProduction(env: Environment): void {
  if (env.NODE_ENV !== 'production') return;
  if (env.TEST_PURCHASES === '1') {
    throw new StartupError('TEST_PURCHASES=1 gives Pro away, so NODE_ENV=production refuses it.');
  }
  if (!env.DATABASE_URL) throw new StartupError('NODE_ENV=production needs DATABASE_URL.');
}

/** An empty variable counts as unset. No message repeats a value, which may hold a password. */
export function readSettings(variables: NodeJS.ProcessEnv, packageRoot: string): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(given);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new StartupError(`${issue?.path.join('.')} ${issue?.message}.`);
  }
  const env = parsed.data;
  checkProduction(env);
  const model = modelSettings(env);
  return {
    host: env.HOST ?? '127.0.0.1',
    port: env.PORT ?? 8080,
    dataDir: resolve(env.DATA_DIR ?? '.data'),
    databaseUrl: env.DATABASE_URL,
    contentDir: resolve(env.CONTENT_DIR ?? join(packageRoot, 'content')),
    webDir: resolve(env.WEB_DIR ?? join(packageRoot, 'dist', 'web')),
    testPurchases: env.TEST_PURCHASES === '1',
    trustedProxies: env.TRUST_PROXY ?? [],
    corsOrigins: env.CORS_ORIGINS ?? [],
    logLevel: env.LOG_LEVEL ?? 'info',
    rateLimits: {
      signIn: env.RATE_LIMIT_SIGN_IN ?? 600,
      user: env.RATE_LIMIT_USER ?? 600,
      coach: env.RATE_LIMIT_COACH ?? (model ? 30 : 240),
      pdf: env.RATE_LIMIT_PDF ?? 60,
    },
    model,
  };
}
