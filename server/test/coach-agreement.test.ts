import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gradeRewrite } from '@career/rules/coach/rewrite';
import { gradeRoleplay } from '@career/rules/coach/roleplay';
import { coreItemSchema } from '@career/rules/content/item';
import { describe, expect, it } from 'vitest';
import { DEFAULT_CONTENT_DIR } from '../src/domains/content/location';
import answers from './coach-agreement.json' with { type: 'json' };

const PASS = 0.6;

function graderFor(lesson: string) {
  const file = join(DEFAULT_CONTENT_DIR, 'lessons', `${lesson}.json`);
  const { items } = JSON.parse(readFileSync(file, 'utf8')) as { items: unknown[] };
  const item = coreItemSchema.parse(items[1]);
  return (answer: string | string[]) => {
    const turns = [answer].flat();
    if (item.type === 'rewrite') return gradeRewrite(item, 'standard', turns.join(' ')).score;
    if (item.type === 'roleplay') return gradeRoleplay(item, 'standard', turns).score;
    throw new Error(`The second item of ${lesson} takes no written answer`);
  };
}

describe('the built-in coach against model-labelled answers', () => {
  it.each([...answers.rewrites, ...answers.roleplays])(
    'passes the good answer to $lesson and fails the weak one',
    ({ lesson, good, weak }) => {
      const grade = graderFor(lesson);
      expect(grade(good)).toBeGreaterThanOrEqual(PASS);
      expect(grade(weak)).toBeLessThan(PASS);
    },
  );

  it('seldom passes a good answer to another item', () => {
    const scores = answers.rewrites.flatMap(({ lesson }) => {
      const others = answers.rewrites.filter((other) => other.lesson !== lesson);
      return others.map(({ good }) => good).map(graderFor(lesson));
    });
    expect(scores.filter((score) => score >= PASS).length / scores.length).toBeLessThan(0.03);
  });
});
