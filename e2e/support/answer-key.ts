import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CONTENT_DIR = fileURLToPath(new URL('../../content', import.meta.url));

const bestOptions = new Map<string, string>();
for (const file of readdirSync(CONTENT_DIR, { recursive: true, encoding: 'utf8' })) {
  if (!file.endsWith('.json')) continue;
  JSON.parse(readFileSync(join(CONTENT_DIR, file), 'utf8'), (_key, value) => {
    if (value?.prompt && value.options) {
      const options: { text: string; score: number }[] = value.options;
      const best = options.find(({ score }) => score === 1);
      if (best) bestOptions.set(value.prompt, best.text);
    }
    return value;
  });
}

/** The best option of a scenario or question. Other items have none. */
export function bestOption(prompt: string): string | undefined {
  return bestOptions.get(prompt);
}
