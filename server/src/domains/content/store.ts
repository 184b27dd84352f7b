import type { Catalog } from './catalog';
import type { Fault } from './fault';
import { ContentReader } from './reader';

const DEFAULT_POLL_MS = 2000;

export interface ContentStore {
  /** Does no I/O. It is the same object until the content changes. */
  current(): Catalog;
  close(): Promise<void>;
}

export interface ContentStoreOptions {
  /** Called once for each fault of a file that is invalid or was deleted. It must not throw. */
  onFault: (fault: Fault) => void;
  pollMs?: number;
}

/**
 * Serves a content directory and follows its edits. A file that turns invalid or is deleted keeps
 * serving as it last was, since stored plans and attempts refer to it. It polls because file
 * events do not arrive from network shares and many container mounts.
 */
export async function openContentStore(
  dir: string,
  { onFault, pollMs = DEFAULT_POLL_MS }: ContentStoreOptions,
): Promise<ContentStore> {
  const reader = new ContentReader(dir);
  let catalog: Catalog;
  let timer: NodeJS.Timeout;
  let refreshing: Promise<void>;

  async function refresh(): Promise<void> {
    const scanned = await reader.scan();
    catalog = scanned.catalog;
    for (const fault of scanned.faults) onFault(fault);
    timer = setTimeout(() => (refreshing = refresh()), pollMs).unref();
  }

  refreshing = refresh();
  await refreshing;

  return {
    current: () => catalog,
    async close() {
      await refreshing;
      clearTimeout(timer);
    },
  };
}
