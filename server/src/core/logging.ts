import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Settings } from './settings';

export interface LogStream {
  write(line: string): void;
}

type LoggedError = { type: string; message: string; stack: string; code?: unknown };

/** Messages are left out, since those of Drizzle, PostgreSQL and JSON.parse quote their input. */
function describeError(error: Error): LoggedError {
  const { message = '', stack = '' } = error;
  const codeOf = (source: unknown): unknown => (source as { code?: unknown } | undefined)?.code;
  const start = stack.indexOf(message);
  return {
    type: error.constructor.name,
    code: codeOf(error) ?? codeOf(error.cause),
    message: '[withheld]',
    stack: start < 0 ? '' : stack.slice(start + message.length).trim(),
  };
}

export function loggerOptions(
  level: Settings['logLevel'],
  stream?: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      err: describeError,
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}

/** One line a request. It has the route's pattern and never the address that was asked for. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
}
