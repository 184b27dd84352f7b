import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { playStory, type Stage } from '@career/rules/story/play';
import { storySchema } from '@career/rules/story/story';
import { tzOffset } from '@date-fns/tz';
import { en } from 'zod/locales';
import * as z from 'zod/mini';
import { DEFAULT_CONTENT_DIR } from '../domains/content/location';
import { loadCatalog } from '../domains/content/reader';
import { UsageError } from './usage';

z.config(en());

function offsetIn(timezone: string, at: number): number {
  const offset = tzOffset(timezone, new Date(at));
  if (Number.isNaN(offset)) throw new Error(`"${timezone}" is not a time zone`);
  return offset;
}

async function play(file: string, stage: Stage): Promise<object> {
  const parsed = storySchema.safeParse(JSON.parse(new TextDecoder().decode(await readFile(file))));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return playStory(parsed.data, stage);
}

/** Plays story files through the app's rules, and prints one JSON line for each. */
export async function run(args: string[]): Promise<number> {
  const { values, positionals: files } = parseArgs({
    args,
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log('Usage: career-skills story FILE...');
    return 0;
  }
  if (files.length === 0) throw new UsageError('Name at least one story file.');
  const { catalog } = await loadCatalog(process.env.CONTENT_DIR ?? DEFAULT_CONTENT_DIR, [
    'boosters',
  ]);
  let status = 0;
  for (const file of files) {
    const result = await play(file, { boosters: catalog.boosters, offsetIn }).catch(
      (error: Error) => {
        status = 1;
        return { error: { code: 'bad_story', message: error.message } };
      },
    );
    console.log(JSON.stringify({ file, ...result }));
  }
  return status;
}
