import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { SKILL_IDS } from '@career/rules/content/skill';
import { checkLibrary } from '../domains/content/checks/check-library';
import { isScopeName, type ScopeName } from '../domains/content/checks/scope';
import { describeFault } from '../domains/content/fault';
import { DEFAULT_CONTENT_DIR } from '../domains/content/location';
import { loadCatalog } from '../domains/content/reader';
import { UsageError } from './usage';

const HELP = `Usage: career-skills check-content [SKILL_ID|boosters ...] [--dir DIR]

Names the file and field of each fault in the library, and exits 1 if there is one.
With names, it reports only on those skills' lessons and starters, or on the boosters.

  --dir DIR   The content directory (default: CONTENT_DIR, then the shipped content)

Skill ids: ${SKILL_IDS.join(', ')}`;

function toScopeName(name: string): ScopeName {
  if (isScopeName(name)) return name;
  throw new UsageError(`"${name}" is neither a skill's id nor "boosters".`);
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals } = parseArgs({
    args,
    options: { dir: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(HELP);
    return 0;
  }
  const scope = [...new Set(positionals)].map(toScopeName);
  const dir = values.dir ?? (process.env.CONTENT_DIR || DEFAULT_CONTENT_DIR);
  if (!statSync(dir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UsageError(`"${dir}" is not a directory.`);
  }

  const { faults, summary } = checkLibrary(await loadCatalog(dir), scope);
  for (const fault of faults) {
    console.log([describeFault(fault), ...(fault.details ?? [])].join('\n    '));
  }
  if (faults.length > 0) console.log('');
  console.log([...summary, `Faults: ${faults.length}`].join('\n'));
  return faults.length > 0 ? 1 : 0;
}
