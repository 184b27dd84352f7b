import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import { PdfProcess, type ProcessLimits } from './process';

export interface PdfReaderOptions extends ProcessLimits {
  processes: number;
  /** How many PDFs may wait for a process before more are refused as `busy`. */
  maxQueue: number;
  /** How long one may wait. With the time limit it stays under the app's 30 s time-out. */
  maxWaitMs: number;
  /** False starts each process on first use, for callers that may never see a PDF. */
  warm: boolean;
}

const DEFAULTS: PdfReaderOptions = {
  processes: 2,
  maxQueue: 32,
  maxWaitMs: 15_000,
  warm: true,
  timeLimitMs: 10_000,
  memoryLimitBytes: 512 * 1024 * 1024,
};

interface Slot {
  process?: PdfProcess;
}

/** Reads PDFs in child processes, so that no file can stall the server or exhaust its memory. */
export class PdfReader {
  private readonly options: PdfReaderOptions;
  private readonly slots: Slot[];
  private readonly free: Slot[];
  private readonly waiting = new Set<(slot: Slot | undefined) => void>();
  private closed = false;

  constructor(options: Partial<PdfReaderOptions> = {}) {
    this.options = { ...DEFAULTS, ...options };
    this.slots = Array.from({ length: this.options.processes }, () => ({}));
    this.free = [...this.slots];
    if (this.options.warm) this.slots.forEach((slot) => this.processIn(slot));
  }

  /** The ids of the processes that are running now. */
  get pids(): number[] {
    return this.slots.flatMap(({ process }) => (process?.alive ? (process.pid ?? []) : []));
  }

  /** The PDF's text in reading order. Refusals, a scan among them, are `ResumeFileError`s. */
  async read(bytes: Uint8Array): Promise<string> {
    if (bytes.length > RESUME_LIMITS.maxBytes) throw new ResumeFileError('file_too_large');
    const slot = this.free.pop() ?? (await this.waitForSlot());
    if (!slot || this.closed) throw new ResumeFileError('busy');
    try {
      return await this.processIn(slot).read(bytes);
    } catch (error) {
      throw this.closed ? new ResumeFileError('busy') : error;
    } finally {
      this.release(slot);
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    this.waiting.forEach((wake) => wake(undefined));
    this.slots.forEach(({ process }) => process?.kill());
    await Promise.all(this.slots.map(({ process }) => process?.exited));
  }

  private processIn(slot: Slot): PdfProcess {
    if (!slot.process?.alive) slot.process = new PdfProcess(this.options);
    return slot.process;
  }

  private async waitForSlot(): Promise<Slot | undefined> {
    if (this.closed || this.waiting.size >= this.options.maxQueue) return undefined;
    return new Promise((resolve) => {
      const wake = (slot: Slot | undefined): void => {
        clearTimeout(timer);
        this.waiting.delete(wake);
        resolve(slot);
      };
      const timer = setTimeout(wake, this.options.maxWaitMs, undefined);
      this.waiting.add(wake);
    });
  }

  private release(slot: Slot): void {
    if (this.closed) return;
    const survived = slot.process?.alive;
    const [next] = this.waiting;
    if (next) next(slot);
    else if (survived) this.free.push(slot);
    // A replacement is still starting, so it is the last to be picked.
    else this.free.unshift(slot);
    if (this.options.warm) this.processIn(slot);
  }
}
