import { getPriority } from 'node:os';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { PdfReader } from '../../src/domains/resume/pdf/pool';
import { readResumeFile } from '../../src/domains/resume/read-file';
import { drawPdf, makeDocx, makePdf, makeScannedPdf } from '../support/documents';

const TEXT = Array(6).fill('Built the forecast that Finance still uses.').join('\n');
const pdf = await makePdf(TEXT);
const shared = new PdfReader({ processes: 1 });
afterAll(() => shared.close());

function ownReader(options) {
  const reader = new PdfReader({ processes: 1, ...options });
  onTestFinished(() => reader.close());
  return reader;
}

/** A small PDF whose page inflates to about this many megabytes of drawing commands. */
function inflatingPdf(megabytes) {
  const commands = Buffer.from('q Q '.repeat(256 * 1024));
  return drawPdf((document) => {
    for (let count = 0; count < megabytes; count++) document.page.content.write(commands);
  });
}

describe('PdfReader', () => {
  it('reads queued files in one low-priority process', async () => {
    const pids = shared.pids;
    const texts = await Promise.all(
      [pdf, await makePdf('Other')].map((bytes) => shared.read(bytes)),
    );
    expect(texts).toEqual([TEXT, 'Other']);
    expect(shared.pids).toEqual(pids);
    expect(getPriority(pids[0])).toBe(19);
  });

  it.each([
    ['scanned', () => makeScannedPdf()],
    ['scanned', () => makeScannedPdf('Scanned with a phone')],
    ['password_protected', () => makePdf(TEXT, { userPassword: 'x' })],
    ['damaged', async () => pdf.subarray(0, 300)],
  ])('refuses as %s (%#)', async (code, make) => {
    await expect(shared.read(await make())).rejects.toMatchObject({ code });
  });

  it('is busy when the queue is full, and after closing', async () => {
    const reader = ownReader({ maxQueue: 1, maxWaitMs: 60_000 });
    const accepted = [reader.read(pdf), reader.read(pdf)];
    await expect(reader.read(pdf)).rejects.toMatchObject({ code: 'busy' });
    expect(await Promise.all(accepted)).toEqual([TEXT, TEXT]);
    await reader.close();
    expect(reader.pids).toEqual([]);
    await expect(reader.read(pdf)).rejects.toMatchObject({ code: 'busy' });
  });

  it('ends a read that passes the time limit', async () => {
    await expect(ownReader({ timeLimitMs: 1 }).read(await inflatingPdf(8))).rejects.toThrow(
      /too complex/,
    );
  });

  it('ends a read that passes the memory limit, and reads the next file', async () => {
    const reader = ownReader({ memoryLimitBytes: 320 * 1024 * 1024, timeLimitMs: 120_000 });
    const [first] = reader.pids;
    await expect(reader.read(await inflatingPdf(300))).rejects.toThrow(/too complex/);
    expect(await reader.read(pdf)).toBe(TEXT);
    expect(reader.pids).not.toContain(first);
  });

  it('replaces a process that died while idle', async () => {
    await shared.read(pdf);
    process.kill(shared.pids[0], 'SIGKILL');
    await vi.waitFor(() => expect(shared.pids).toEqual([]), 10_000);
    expect(await shared.read(pdf)).toBe(TEXT);
  });
});

describe('readResumeFile', () => {
  it.each([
    ['cv.pdf', 'pdf', async () => pdf],
    ['cv.docx', 'docx', () => makeDocx(TEXT)],
    ['cv.TXT', 'paste', async () => Buffer.from(`\uFEFF${TEXT.replaceAll('\n', '\r\n')}`)],
  ])('reads %s', async (name, source, make) => {
    expect(await readResumeFile(await make(), name, shared)).toEqual({ source, text: TEXT });
  });

  it.each([
    ['Latin-1', Buffer.from(`Résumé ${TEXT}`, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ])('names the encoding as the fault of a %s file', async (_, bytes) => {
    await expect(readResumeFile(bytes, 'cv.txt', shared)).rejects.toThrow(/UTF-8/);
  });

  it('refuses a résumé that is too short', async () => {
    await expect(readResumeFile(await makeDocx('Jo'), 'cv.docx', shared)).rejects.toMatchObject({
      code: 'too_short',
    });
  });
});
