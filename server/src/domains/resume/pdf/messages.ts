import type { ResumeFileCode } from '@career/rules/files/problem';

/** What a reading process sends: `ready` once, then one answer for each PDF. */
export type WorkerMessage =
  { type: 'ready' } | { type: 'text'; text: string } | { type: 'refused'; code: ResumeFileCode };

/** The pipe on which a reading process reports its resident memory, a number of bytes a line. */
export const HEARTBEAT_FD = 4;
