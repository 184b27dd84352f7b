import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NO_LIMIT = '1000000';

export interface TestServer {
  url: string;
  now(): number;
  setClock(instant: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'career-e2e-'));
  const child = fork(new URL('server.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: {
      PATH: process.env.PATH,
      WEB_DIR: process.env.WEB_DIR,
      PORT: '0',
      DATA_DIR: dataDir,
      TEST_PURCHASES: '1',
      LOG_LEVEL: 'error',
      RATE_LIMIT_SIGN_IN: NO_LIMIT,
      RATE_LIMIT_USER: NO_LIMIT,
      RATE_LIMIT_COACH: NO_LIMIT,
      RATE_LIMIT_PDF: NO_LIMIT,
    },
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${code}.`)));
  });
  let shift = 0;
  return {
    url,
    now: () => Date.now() + shift,
    async setClock(instant) {
      shift = instant - Date.now();
      child.send(instant);
      await once(child, 'message');
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
