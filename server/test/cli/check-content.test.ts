import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { PACKAGE_ROOT } from '../../src/domains/content/location';
import { soundSkill, tempContentDir } from '../content/fixtures';

function cli(args, env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', ...args], {
    cwd: PACKAGE_ROOT,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}

describe('career-skills', () => {
  it('lists its commands', () => {
    expect(cli(['--help'])).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('check-content'),
    });
  });

  it.each([
    [[], 'No command'],
    [['toString'], 'Unknown command "toString"'],
    [['check-content', '--fast'], '--fast'],
    [['check-content', 'juggling'], '"juggling"'],
    [['check-content', '--dir', join(PACKAGE_ROOT, 'package.json')], 'not a directory'],
  ])('answers %j with one line and exit code 2', (args, expected) => {
    const { status, stderr } = cli(args);
    expect(status).toBe(2);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expected)]);
  });
});

describe('check-content', () => {
  it('prints the figures of sound content in CONTENT_DIR', () => {
    const CONTENT_DIR = tempContentDir(soundSkill('hiring'));
    const { status, stdout } = cli(['check-content', 'hiring'], { CONTENT_DIR });
    expect(stdout).toMatch(/^Checked 12 lessons[^]*the longest option[^]*Faults: 0\n$/);
    expect(status).toBe(0);
  });

  it('prints a line for a fault in --dir and exits 1', () => {
    const files = soundSkill('hiring');
    files['lessons/hiring/07.json'].questions[1].prompt = ' ';
    const { status, stdout } = cli(['check-content', 'hiring', '--dir', tempContentDir(files)]);
    expect(stdout).toMatch(/^lessons\/hiring\/07.json questions\[1\].prompt: [^]*Faults: 1\n$/);
    expect(status).toBe(1);
  });
});
