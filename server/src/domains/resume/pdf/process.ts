import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { ResumeFileError, tooComplexError } from '@career/rules/files/problem';
import { HEARTBEAT_FD, type WorkerMessage } from './messages';

export interface ProcessLimits {
  /** The longest that one PDF may take. */
  timeLimitMs: number;
  /** The most resident memory that one process may hold. */
  memoryLimitBytes: number;
}

const START_LIMIT_MS = 60_000;

/** From source the entry needs tsx; in the bundle it sits beside this module's chunk. */
function entry(): { path: string; execArgv: string[] } {
  const beside = (name: string): string => fileURLToPath(new URL(name, import.meta.url));
  if (!import.meta.url.endsWith('.ts')) return { path: beside('pdf-worker.js'), execArgv: [] };
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  return { path: beside('worker.ts'), execArgv: ['--import', tsx] };
}

/** One child process that reads one PDF at a time, and is killed when it passes a limit. */
export class PdfProcess {
  /** Rejects if the process could not start. */
  readonly ready: Promise<unknown>;
  readonly exited: Promise<void>;
  private readonly child: ChildProcess;
  private onMessage: ((message: WorkerMessage | undefined) => void) | undefined;
  private running = true;

  constructor(private readonly limits: ProcessLimits) {
    const { path, execArgv } = entry();
    this.child = fork(path, {
      execArgv,
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc', 'pipe'],
    });
    this.exited = new Promise((resolve) => {
      const end = (): void => {
        this.kill();
        this.onMessage?.(undefined);
        resolve();
      };
      this.child.on('exit', end).on('error', end);
    });
    this.child.on('message', (message: WorkerMessage) => this.onMessage?.(message));
    this.ready = this.nextMessage(START_LIMIT_MS).then((message) => {
      if (!message) throw new Error('The PDF reading process did not start.');
    });
    // Whoever reads next hears of a failed start; until then it is not an unhandled rejection.
    this.ready.catch(() => undefined);
    if (this.child.pid === undefined) return;

    setPriority(this.child.pid, constants.priority.PRIORITY_LOW);
    createInterface(this.child.stdio[HEARTBEAT_FD] as Readable)
      .on('line', (bytes) => Number(bytes) > limits.memoryLimitBytes && this.kill())
      .on('error', () => this.kill());
  }

  get alive(): boolean {
    return this.running;
  }

  get pid(): number | undefined {
    return this.child.pid;
  }

  async read(bytes: Uint8Array): Promise<string> {
    await this.ready;
    const reply = this.nextMessage(this.limits.timeLimitMs);
    this.child.send(bytes);
    const message = await reply;
    if (message?.type === 'text') return message.text;
    throw message?.type === 'refused' ? new ResumeFileError(message.code) : tooComplexError();
  }

  kill(): void {
    if (this.running) this.child.kill('SIGKILL');
    this.running = false;
  }

  /** Resolves to undefined if the process ends first. */
  private nextMessage(limitMs: number): Promise<WorkerMessage | undefined> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.kill(), limitMs);
      this.onMessage = (message) => {
        clearTimeout(timer);
        this.onMessage = undefined;
        resolve(message);
      };
    });
  }
}
