import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { findItem } from '../../src/domains/content/catalog';
import { describeFault } from '../../src/domains/content/fault';
import { DEFAULT_CONTENT_DIR } from '../../src/domains/content/location';
import { ContentReader, loadCatalog } from '../../src/domains/content/reader';
import { openContentStore } from '../../src/domains/content/store';
import { booster, lesson, starters, tempContentDir, writeFiles } from './fixtures';

const LESSON = 'lessons/feedback/01.json';

const library = () => ({
  [LESSON]: lesson('feedback-01'),
  'starters/hiring.json': starters('hiring'),
  'boosters/pay-rise.json': booster('pay-rise'),
  'boosters/pay.json': booster('pay'),
});

describe('loadCatalog', () => {
  it('loads each part, with boosters sorted by id', async () => {
    const { catalog, faults } = await loadCatalog(tempContentDir(library()));
    expect(faults).toEqual([]);
    expect([...catalog.lessons.keys()]).toEqual(['feedback-01']);
    expect(catalog.starters.get('hiring')).toHaveLength(6);
    expect(catalog.boosters.map(({ id }) => id)).toEqual(['pay', 'pay-rise']);
  });

  it('reads only the parts asked for', async () => {
    const dir = tempContentDir({ ...library(), [LESSON]: '{' });
    const { catalog, faults } = await loadCatalog(dir, ['starters']);
    expect([faults, catalog.boosters, catalog.starters.size]).toEqual([[], [], 1]);
  });

  it('gives the same content the same version, with a BOM or other spacing', async () => {
    const files = library();
    const plain = await loadCatalog(tempContentDir(files));
    const resaved = `\uFEFF${JSON.stringify(files[LESSON], null, 4)}`;
    const { catalog } = await loadCatalog(tempContentDir({ ...files, [LESSON]: resaved }));
    expect(catalog.version).toBe(plain.catalog.version);
  });

  it('ignores hidden files and other kinds', async () => {
    const dir = tempContentDir({ 'boosters/._pay.json': '?', 'boosters/notes.txt': '?' });
    expect((await loadCatalog(dir)).faults).toEqual([]);
  });

  it.each([
    [LESSON, '{"id":\n', /^lessons\/feedback\/01.json: Not valid UTF-8 JSON: .*$/],
    [LESSON, Buffer.from('"caf\xe9"', 'latin1'), /Not valid UTF-8 JSON/],
    [LESSON, ' '.repeat(2 ** 20 + 1), /at most 1 MB/],
    [LESSON, { ...lesson('feedback-01'), title: 7 }, /01.json title: .*expected string/],
    [LESSON, lesson('feedback-02'), /01.json id: .*belongs in lessons\/feedback\/02.json/],
    ['lessons/feedback/13.json', lesson('feedback-13'), /13.json id: .*from 01 to 12/],
    ['starters/hiring.json', starters('feedback'), /hiring.json skillId: /],
    ['boosters/a.json', { ...booster('a'), skillId: 'juggling' }, /a.json skillId: /],
    ['skills/hiring.json', {}, /^skills\/hiring.json id: /],
    ['roles/general.json', {}, /^roles\/general.json formatVersion: /],
  ])('names and leaves out an invalid %s (%#)', async (file, content, expected) => {
    const { catalog, faults } = await loadCatalog(tempContentDir({ [file]: content }));
    expect(describeFault(faults[0])).toMatch(expected);
    expect(catalog).toEqual((await loadCatalog(tempContentDir({}))).catalog);
  });

  it('finds the shipped content by default', () => {
    expect(existsSync(join(DEFAULT_CONTENT_DIR, 'lessons'))).toBe(true);
  });
});

describe('findItem', () => {
  it('finds each kind of item with its skill, and nothing else', async () => {
    const files = library();
    const { catalog } = await loadCatalog(tempContentDir(files));
    const ids = ['feedback-01/i2', 'feedback-01/q1', 'hiring/s6', 'pay/b2'];
    expect(ids.map((id) => findItem(catalog, id))).toEqual([
      { item: files[LESSON].items[1], skillId: 'feedback' },
      { item: files[LESSON].questions[0], skillId: 'feedback' },
      { item: files['starters/hiring.json'].questions[5], skillId: 'hiring' },
      { item: files['boosters/pay.json'].items[1], skillId: 'influence' },
    ]);
    for (const id of ['', 'feedback-01/i3', 'feedback-02/i1', 'constructor/s1', 'gone/b1']) {
      expect(findItem(catalog, id)).toBeNull();
    }
  });
});

describe('ContentReader', () => {
  it('reads again only what changed', async () => {
    const dir = tempContentDir(library());
    const reader = new ContentReader(dir);
    const before = (await reader.scan()).catalog;
    expect((await reader.scan()).catalog).toBe(before);

    const editedAt = Date.now();
    writeFiles(dir, { 'boosters/pay.json': { ...before.boosters[0], title: 'Edited' } });
    const after = (await reader.scan()).catalog;
    expect(after.version).not.toBe(before.version);
    expect(after.lessons.get('feedback-01')).toBe(before.lessons.get('feedback-01'));
    expect(after.boosterRevisions.get('pay-rise')).toEqual(before.boosterRevisions.get('pay-rise'));
    expect(after.boosterRevisions.get('pay').hash).not.toBe(
      before.boosterRevisions.get('pay').hash,
    );
    expect(+after.boosterRevisions.get('pay').modifiedAt).toBeGreaterThanOrEqual(editedAt);
  });

  it.each([
    ['broken', (dir) => writeFiles(dir, { [LESSON]: '{' }), LESSON],
    ['deleted', (dir) => rmSync(join(dir, LESSON)), LESSON],
    [
      'deleted with its folder',
      (dir) => rmSync(join(dir, 'lessons'), { recursive: true }),
      'lessons',
    ],
  ])('keeps a lesson that is %s, names it once and takes the repair', async (_, harm, named) => {
    const files = library();
    const dir = tempContentDir(files);
    const reader = new ContentReader(dir);
    const { catalog } = await reader.scan();

    harm(dir);
    expect(await reader.scan()).toMatchObject({ catalog, faults: [{ file: named }] });
    expect((await reader.scan()).faults).toEqual([]);

    writeFiles(dir, { [LESSON]: { ...files[LESSON], title: 'Repaired' } });
    expect((await reader.scan()).catalog.lessons.get('feedback-01').title).toBe('Repaired');
  });
});

describe('openContentStore', () => {
  it('picks up added files and names invalid ones while it runs', async () => {
    const dir = tempContentDir(library());
    const named = new Set();
    const store = await openContentStore(dir, {
      onFault: ({ file }) => named.add(file),
      pollMs: 5,
    });
    onTestFinished(() => store.close());

    writeFiles(dir, { 'boosters/new.json': booster('new'), [LESSON]: '[]' });
    await vi.waitFor(
      () => {
        expect(store.current().boosters).toHaveLength(3);
        expect(named).toContain(LESSON);
      },
      { timeout: 30_000 },
    );
    expect(store.current().lessons.has('feedback-01')).toBe(true);
  });
});
