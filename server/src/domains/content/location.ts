import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const PACKAGE_NAME = 'career-skills';

function isPackageRoot(dir: string): boolean {
  const manifest = join(dir, 'package.json');
  if (!existsSync(manifest)) return false;
  return (JSON.parse(readFileSync(manifest, 'utf8')) as { name?: string }).name === PACKAGE_NAME;
}

function findPackageRoot(dir: string): string {
  if (isPackageRoot(dir)) return dir;
  if (dirname(dir) === dir) throw new Error(`This file is not inside the ${PACKAGE_NAME} package.`);
  return findPackageRoot(dirname(dir));
}

/** Searched for, because this module sits at one depth in the source and another in the bundle. */
export const PACKAGE_ROOT = findPackageRoot(dirname(fileURLToPath(import.meta.url)));

export const DEFAULT_CONTENT_DIR = join(PACKAGE_ROOT, 'content');
