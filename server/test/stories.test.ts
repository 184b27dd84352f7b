import { readdirSync, readFileSync } from 'node:fs';
import { playStory } from '@career/rules/story/play';
import { storySchema } from '@career/rules/story/story';
import { tzOffset } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { DEFAULT_CONTENT_DIR } from '../src/domains/content/location';
import { loadCatalog } from '../src/domains/content/reader';

const directory = new URL('./stories/', import.meta.url);
const { catalog } = await loadCatalog(DEFAULT_CONTENT_DIR, ['boosters']);
const stage = {
  boosters: catalog.boosters,
  offsetIn: (timezone, at) => tzOffset(timezone, new Date(at)),
};

test.each(readdirSync(directory))('%s plays as written', (file) => {
  const story = JSON.parse(readFileSync(new URL(file, directory), 'utf8'));
  const { weeks, steps } = playStory(storySchema.parse(story), stage);
  expect(weeks).toEqual(story.expectWeeks);
  expect(steps).toMatchObject(story.steps.map((step) => step.expect ?? {}));
});
