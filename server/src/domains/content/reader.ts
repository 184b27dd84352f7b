import { readdir, readFile, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { buildCatalog, hashOf, type Catalog, type CatalogEntry } from './catalog';
import { parseContentFile } from './content-file';
import type { Fault } from './fault';
import { CONTENT_PARTS, type ContentPart } from './layout';

const MAX_FILE_BYTES = 1024 * 1024;

export interface LoadedCatalog {
  catalog: Catalog;
  faults: Fault[];
}

function isContentFile(file: string): boolean {
  // Editors and file managers leave hidden copies beside the real files.
  return file.endsWith('.json') && !file.includes('/.');
}

/** Reads a content directory again and again, and remembers the last good version of each file. */
export class ContentReader {
  private readonly entries = new Map<string, CatalogEntry>();
  /** How each file or folder looked at the last scan, so that a change is handled once. */
  private readonly stamps = new Map<string, string>();
  private catalog: Catalog | undefined;
  private hasScanned = false;

  constructor(
    private readonly dir: string,
    private readonly parts: readonly ContentPart[] = CONTENT_PARTS,
  ) {}

  /** Reads the files that changed since the last scan. The faults are those files' alone. */
  async scan(): Promise<LoadedCatalog> {
    const faults = await Promise.all(this.parts.map((part) => this.scanPart(part)));
    this.hasScanned = true;
    this.catalog ??= buildCatalog(this.entries);
    return { catalog: this.catalog, faults: faults.flat() };
  }

  private async scanPart(part: ContentPart): Promise<Fault[]> {
    let names: string[];
    try {
      names = await readdir(join(this.dir, part), { recursive: true });
      this.stamps.delete(part);
    } catch (error) {
      return this.unreadable(part, error);
    }
    const listed = names.map((name) => `${part}/${name.replaceAll(sep, '/')}`);
    const served = [...this.entries].filter(([, entry]) => entry.part === part);
    const files = new Set([...listed.filter(isContentFile), ...served.map(([file]) => file)]);

    const faults: Fault[] = [];
    // One at a time, so that a scan never queues ahead of a request's own file work.
    for (const file of [...files].sort()) {
      faults.push(...(await this.scanFile(part, file).catch((e) => this.unreadable(file, e))));
    }
    return faults;
  }

  private async scanFile(part: ContentPart, file: string): Promise<Fault[]> {
    const path = join(this.dir, file);
    const stats = await stat(path);
    const stamp = [stats.ino, stats.size, stats.mtimeMs, stats.ctimeMs].join();
    if (this.stamps.get(file) === stamp) return [];
    if (!stats.isFile() || stats.size > MAX_FILE_BYTES) {
      this.stamps.set(file, stamp);
      return [{ file, field: '', message: 'Not a regular file of at most 1 MB' }];
    }

    const parsed = parseContentFile(part, file, await readFile(path));
    this.stamps.set(file, stamp);
    if ('faults' in parsed) return parsed.faults;

    const hash = hashOf(parsed.content);
    if (this.entries.get(file)?.hash !== hash) {
      // A phone may have synced between the save and this scan, so an edit dates from now.
      const modifiedAt = this.hasScanned ? new Date() : stats.mtime;
      this.entries.set(file, { part, content: parsed.content, hash, modifiedAt });
      this.catalog = undefined;
    }
    return [];
  }

  private unreadable(file: string, error: unknown): Fault[] {
    const { code, message: reason } = error as NodeJS.ErrnoException;
    const message = code === 'ENOENT' ? 'Missing' : `Cannot be read: ${reason}`;
    if (this.stamps.get(file) === message) return [];
    this.stamps.set(file, message);
    return [{ file, field: '', message }];
  }
}

/** Invalid files are left out of the catalog and named in the faults. */
export function loadCatalog(dir: string, parts?: readonly ContentPart[]): Promise<LoadedCatalog> {
  return new ContentReader(dir, parts).scan();
}
