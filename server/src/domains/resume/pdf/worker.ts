import { Worker } from 'node:worker_threads';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import { extractPdfText, loadPdfEngine } from './extract';
import { HEARTBEAT_FD, type WorkerMessage } from './messages';

// On its own thread the heartbeat goes on while a PDF blocks this one. A broken pipe means that
// the server has died, and nobody is left to enforce the limits.
const HEARTBEAT = `
  const { writeSync } = require('node:fs');
  setInterval(() => {
    try {
      writeSync(${HEARTBEAT_FD}, process.memoryUsage.rss() + '\\n');
    } catch (error) {
      if (error.code !== 'EAGAIN') process.kill(process.pid, 'SIGKILL');
    }
  }, 100);
`;

function send(message: WorkerMessage): void {
  process.send?.(message);
}

/** Scanner apps stamp a few words on the picture, so a scan need not be wholly without text. */
function isScan(bytes: Uint8Array, text: string): boolean {
  if (text.length >= RESUME_LIMITS.minCharacters) return false;
  return text === '' || /\/Subtype\s*\/Image/.test(Buffer.from(bytes).toString('latin1'));
}

async function answer(bytes: Uint8Array): Promise<WorkerMessage> {
  try {
    const text = await extractPdfText(bytes);
    return isScan(bytes, text) ? { type: 'refused', code: 'scanned' } : { type: 'text', text };
  } catch (error) {
    return { type: 'refused', code: error instanceof ResumeFileError ? error.code : 'unreadable' };
  }
}

new Worker(HEARTBEAT, { eval: true, execArgv: [] }).unref();
// PDF.js leaves stray rejections behind on damaged files; the answer already covers them.
process.on('unhandledRejection', () => undefined);
process.on('disconnect', () => process.exit());
process.on('message', (bytes: Uint8Array) => void answer(bytes).then(send));
await loadPdfEngine();
send({ type: 'ready' });
