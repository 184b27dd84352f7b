import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { SKILL_IDS } from '@career/rules/content/skill';
import { describe, expect, it, vi } from 'vitest';
import { booster, writeFiles } from '../content/fixtures';
import { RESUME } from '../support/library';
import { choice } from '../support/phone';
import { useServer } from '../support/server';

const server = useServer();
const idsOf = (list) => list.map(({ id }) => id);
const read = (file) => JSON.parse(readFileSync(join(server.contentDir, file), 'utf8'));

async function edit(file, content) {
  const version = () => server.app.services.content.current().version;
  const before = version();
  writeFiles(server.contentDir, { [file]: content });
  await vi.waitFor(() => expect(version()).not.toBe(before), { timeout: 20_000 });
}

describe('the catalog', () => {
  it('lists roles without weights or the general profile', async () => {
    const { roles } = await (await server.signUp()).ok('/content/roles');
    expect(idsOf(roles)).toContain('product-manager');
    expect(idsOf(roles)).not.toContain('general');
    expect(Object.keys(roles[0])).toEqual(['id', 'title', 'description', 'aliases']);
  });

  it('lists skills without their evidence patterns, and lessons without their items', async () => {
    const { skills, lessons } = await (await server.signUp()).ok('/content/syllabus');
    expect(idsOf(skills)).toEqual(SKILL_IDS);
    expect(skills[0]).not.toHaveProperty('evidence');
    expect(Object.keys(lessons)).toHaveLength(26 * 12);
    const minutes = expect.any(Number);
    expect(lessons['feedback-02']).toEqual({
      title: read('lessons/feedback/02.json').title,
      itemTypes: ['spot_gap', 'roleplay'],
      minutes: { easier: minutes, standard: minutes, harder: minutes },
    });
  });
});

describe('boosters', () => {
  it("appear on the learner's own date, and a cursor brings only the new ones", async () => {
    const [tokyo, london] = [
      await server.signUp('Asia/Tokyo'),
      await server.signUp('Europe/London'),
    ];
    const { boosters, cursor } = await tokyo.ok('/content/boosters');
    expect(idsOf(boosters)).toEqual(['first', 'second']);
    expect(JSON.stringify(boosters)).not.toMatch(/"(samples|beats)"/);
    server.now = Date.parse('2027-03-07T16:00:00Z');
    expect((await london.ok(`/content/boosters?since=${cursor}`)).boosters).toEqual([]);
    expect(await tokyo.ok(`/content/boosters?since=${cursor}`)).toMatchObject({
      boosters: [{ id: 'later' }],
      publishedIds: ['first', 'later', 'second'],
    });
  });

  it('take a date or an instant as `since`', async () => {
    const phone = await server.signUp();
    const since = async (value) =>
      idsOf((await phone.ok(`/content/boosters?since=${value}`)).boosters);
    expect(await since('2001-01-01')).toEqual(['first', 'second']);
    expect(await since('2999-01-01T00:00:00.000Z')).toEqual([]);
    expect((await phone.get('/content/boosters?since=yesterday')).status).toBe(400);
  });
});

describe('with no restart', () => {
  it('an edited, a new and a withdrawn booster reach a phone', async () => {
    const phone = await server.signUp();
    const { cursor } = await phone.ok('/content/boosters');
    await edit('boosters/first.json', { ...read('boosters/first.json'), title: 'Reworded' });
    await edit('boosters/fresh.json', booster('fresh'));
    await edit('boosters/second.json', {
      ...read('boosters/second.json'),
      publishedAt: '2099-01-01',
    });
    const reply = await phone.ok(`/content/boosters?since=${cursor}`);
    expect(reply).toMatchObject({
      boosters: [{ title: 'Reworded' }, { id: 'fresh' }],
      publishedIds: ['first', 'fresh'],
    });
    expect((await phone.ok(`/content/boosters?since=${reply.cursor}`)).boosters).toEqual([]);
  });

  it('a new role and a new evidence pattern are used', async () => {
    const phone = await server.signUp();
    const text = `${RESUME.replace('SKILLS', '- Ran quillwork for 12 teams, cutting costs by 20%.\nSKILLS')}`;
    const hiring = async () =>
      (await phone.ok('/ai/analyze', { resume: { source: 'paste', text } })).skills.find(
        ({ skillId }) => skillId === 'hiring',
      ).level;
    expect(await hiring()).toBe('missing');
    const skill = read('skills/hiring.json');
    skill.evidence.terms.push('quillwork');
    await edit('skills/hiring.json', skill);
    expect(await hiring()).not.toBe('missing');

    await edit('roles/bell-ringer.json', {
      ...read('roles/general.json'),
      id: 'bell-ringer',
      title: 'Bell Ringer',
    });
    expect(idsOf((await phone.ok('/content/roles')).roles)).toContain('bell-ringer');
    expect(
      (await phone.analyze(RESUME, { title: 'Bell Ringer', seniority: 'mid' })).role.catalogRoleId,
    ).toBe('bell-ringer');
  });

  it('an edit changes no stored score, and a cached option is found in its new place', async () => {
    const [early, late] = [await server.learner(), await server.learner()];
    const lesson = read('lessons/feedback/01.json');
    const { options } = lesson.items[0];
    const answer = choice('feedback-01/i1', 0, options[0].text);
    const older = early.event('app_opened');
    await early.sync([early.event('item_answered', answer)]);
    options.reverse();
    await edit('lessons/feedback/01.json', lesson);
    const { skills } = await late.sync([late.event('item_answered', answer)]);
    expect(skills.feedback.answers).toMatchObject([{ score: 1, choice: 3 }]);

    [options[0].score, options[3].score] = [1, 0];
    await edit('lessons/feedback/01.json', lesson);
    expect((await early.sync([older])).skills.feedback.answers).toMatchObject([
      { score: 1, choice: 0 },
    ]);
  });

  it('an invalid file is named, and the last good one keeps serving', async () => {
    const phone = await server.signUp();
    const before = await phone.ok('/content/boosters');
    writeFiles(server.contentDir, { 'boosters/first.json': '{ "title": ' });
    await vi.waitFor(() => expect(server.logs.join()).toContain('boosters/first.json'), {
      timeout: 20_000,
    });
    expect(await phone.ok('/content/boosters')).toEqual(before);
  });
});

it('starts with a lesson missing, and serves the rest of its week', async () => {
  const phone = await server.learner();
  rmSync(
    join(
      server.contentDir,
      'lessons',
      phone.plan.weeks[0].skillId,
      `${phone.lessonId(1, 2).slice(-2)}.json`,
    ),
  );
  await server.restart();
  expect((await phone.ok('/plan/weeks/1')).lessons).toHaveLength(5);
});
