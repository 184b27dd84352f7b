import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export type Behaviour = (response: ServerResponse, request: any) => void;

const JSON_TYPE = { 'content-type': 'application/json' };

export function saying(content: string | null, finishReason = 'stop'): Behaviour {
  const choices = [
    { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } },
  ];
  return (response) => response.writeHead(200, JSON_TYPE).end(JSON.stringify({ choices }));
}

/** Answers each prompt with the output under its schema's name. */
export function answering(outputs: Record<string, object>): Behaviour {
  return (response, request) =>
    saying(JSON.stringify(outputs[request.response_format.json_schema.name]))(response, request);
}

export const FAILURES: Record<string, Behaviour> = {
  slow: () => {},
  stalled: (response) => void response.writeHead(200, JSON_TYPE).write('{"choices":['),
  loading: (response) =>
    response.writeHead(503, JSON_TYPE).end('{"error":{"message":"Loading model"}}'),
  overflow: (response) =>
    response.writeHead(400, JSON_TYPE).end('{"error":{"message":"Context exceeded"}}'),
  dropped: (response) => response.destroy(),
  'cut off': saying('{"skills":[],"criteria":[],"reply":"And so","done":false}', 'length'),
  empty: saying(''),
  'only thinking': saying('<think>Let me see.</think>'),
  prose: saying('Here is my answer.'),
  'wrong shape': saying('{"skills":3,"criteria":"all","reply":[]}'),
  'not a completion': (response) => response.writeHead(200, JSON_TYPE).end('{}'),
  'a web page': (response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<p>Hi'),
};

/** A stand-in on loopback for an OpenAI-compatible model server. It is no model. */
export function useModel() {
  const model = { url: '', requests: [] as any[], behaviour: FAILURES.loading };
  const server = createServer(async (request, response) => {
    const body = JSON.parse(Buffer.concat(await request.toArray()).toString());
    model.requests.push({ ...body, path: request.url, headers: request.headers });
    model.behaviour(response, body);
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    model.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  });
  beforeEach(() => void (model.requests.length = 0));
  afterAll(() => void server.close().closeAllConnections());
  return model;
}
