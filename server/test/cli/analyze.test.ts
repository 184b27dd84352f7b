import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PACKAGE_ROOT } from '../../src/domains/content/location';
import { writeFiles } from '../content/fixtures';
import { makeDocx, makePdf } from '../support/documents';
import { RESUME } from '../support/library';
import { useServer } from '../support/server';

const server = useServer();
const dir = mkdtempSync(join(tmpdir(), 'analyze-'));
const ROLE = ['--role', 'Product Manager', '--seniority', 'mid'];
const TODAY = ['--today', '2027-03-01'];

beforeAll(async () => {
  writeFiles(dir, {
    'a.txt': RESUME,
    'a.pdf': await makePdf(RESUME),
    'a.docx': await makeDocx(RESUME),
    'short.txt': 'Hello',
  });
});
afterAll(() => rmSync(dir, { recursive: true }));

function analyze(names: string[], options: string[]) {
  const args = [
    '--import',
    'tsx',
    'server/src/cli/main.ts',
    'analyze',
    ...names.map((name) => join(dir, name)),
    ...options,
  ];
  const env = { ...process.env, CONTENT_DIR: server.contentDir };
  const result = spawnSync(process.execPath, args, { cwd: PACKAGE_ROOT, env, encoding: 'utf8' });
  return {
    ...result,
    lines: () =>
      result.stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
  };
}

it('prints the report and the plan that the app gives, for each kind of file', async () => {
  const { report, plan } = await server.learner();
  const { status, lines } = analyze(['a.txt', 'a.pdf', 'a.docx'], [...ROLE, ...TODAY, '--json']);
  const [text, ...documents] = lines();
  expect(status).toBe(0);
  expect(text).toEqual({
    file: join(dir, 'a.txt'),
    text: RESUME,
    role: { title: 'Product Manager', catalogRoleId: 'product-manager' },
    fitScore: report.fitScore,
    skills: report.skills.map(({ source, ...skill }) => skill),
    weeks: plan.weeks.map(({ week, skillId, days }) => ({ week, skillId, days })),
  });
  expect(documents).toMatchObject(Array(2).fill({ fitScore: text.fitScore, weeks: text.weeks }));
});

it('goes on after a file that it cannot read, and exits 1', () => {
  const options = ['--role', 'Zzyzx Wrangler', '--seniority', 'lead', '--json', '--all-skills'];
  const { status, lines } = analyze(['none.pdf', '.', 'short.txt', 'a.txt'], options);
  expect(status).toBe(1);
  expect(lines().map((line) => line.error?.code)).toEqual([
    'no_file',
    'no_file',
    'too_short',
    undefined,
  ]);
  expect(lines()[3].role.catalogRoleId).toBeNull();
  expect(lines()[3].skills).toHaveLength(26);
  expect(lines()[3].skills.at(-1).weight).toBe(0);
});

it('prints a readable report, in which old jobs count as a refresher', () => {
  writeFiles(dir, { 'old.txt': RESUME.replace('Present', 'May 2025') });
  const { stdout } = analyze(['old.txt'], [...ROLE, '--today', '2031-01-01']);
  expect(stdout).toMatch(/Fit score: \d+ of 100[^]*\nRefresher\n[^]*14 A\/B tests[^]*Week 12: /);
});

it.each([
  [[], ROLE, 'résumé file'],
  [['a.txt'], ['--seniority', 'mid'], '--role'],
  [['a.txt'], ['--role', 'Designer', '--seniority', 'boss'], '--seniority'],
  [['a.txt'], [...ROLE, '--today', '2027-02-30'], '--today'],
])('answers %j %j with one line and exit code 2', (names, options, expected) => {
  const { status, stderr } = analyze(names, options);
  expect(status).toBe(2);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expected)]);
});
