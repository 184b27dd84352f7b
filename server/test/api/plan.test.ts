import { randomUUID } from 'node:crypto';
import { SKILL_IDS } from '@career/rules/content/skill';
import { allSkills, selfRatedSkills } from '@career/rules/report/assess';
import { describe, expect, it, onTestFinished } from 'vitest';
import { makePdf, makeScannedPdf } from '../support/documents';
import { NEWER_RESUME, RESUME } from '../support/library';
import { type Phone, ROLE, upload } from '../support/phone';
import { useServer } from '../support/server';

const server = useServer();
const pasted = (text) => ({ source: 'paste', text });
const skillIn = (report, id) => allSkills(report).find(({ skillId }) => skillId === id);
const rowsOf = (phone: Phone) => server.rowsWith(phone.session.userId);
const ratingAll = (phone: Phone, level) =>
  Object.fromEntries(selfRatedSkills(phone.report).map(({ skillId }) => [skillId, level]));
const reassess = (phone: Phone, body) =>
  phone.post('/ai/reassess', { reportId: randomUUID(), ...body });

describe('POST /resume/text', () => {
  it("gives a PDF's text and stores nothing", async () => {
    const phone = await server.signUp();
    const before = await rowsOf(phone);
    const { text } = await phone.ok('/resume/text', upload(await makePdf(RESUME)));
    expect(text).toContain('Negotiated three carrier contracts');
    expect(await rowsOf(phone)).toEqual(before);
  });

  it.each([
    [
      413,
      'file_too_large',
      async () => upload(Buffer.concat([await makePdf(RESUME), Buffer.alloc(6 << 20)])),
    ],
    [415, 'wrong_type', () => upload(Buffer.from('GIF89a and so on'))],
    [422, 'scanned', async () => upload(await makeScannedPdf())],
    [422, 'too_short', async () => upload(await makePdf(RESUME.slice(0, 150)))],
    [400, 'no_file', () => upload(Buffer.from('%PDF-'), 'a.pdf', 'other')],
    [400, 'no_file', () => ({ text: RESUME })],
  ])('answers %i %s', async (status, code, body) => {
    const phone = await server.signUp();
    expect(await phone.post('/resume/text', await body())).toMatchObject({ status, code });
  });
});

describe('POST /ai/analyze', () => {
  it('rates every skill and stores nothing without a role', async () => {
    const phone = await server.signUp();
    const before = await rowsOf(phone);
    const { skills, coach } = await phone.ok('/ai/analyze', { resume: pasted(RESUME) });
    expect(coach).toBe('built-in');
    expect(skills.map(({ skillId }) => skillId)).toEqual(SKILL_IDS);
    expect(skills).toContainEqual({
      skillId: 'negotiation',
      level: 'strong',
      evidence: expect.stringContaining('carrier'),
    });
    expect(await rowsOf(phone)).toEqual(before);
    expect(await phone.ok('/resume')).toEqual({ resume: null });
  });

  it('makes one report of repeated calls, and stores a text once', async () => {
    const phone = await server.signUp();
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => phone.analyze()));
    expect(repeats).toEqual([first, first]);
    expect(first).toMatchObject({
      version: 1,
      date: '2027-03-01',
      role: { catalogRoleId: 'product-manager' },
    });
    const other = await phone.analyze(RESUME, { title: 'Zzyzx Wrangler', seniority: 'lead' });
    expect(other).toMatchObject({
      version: 2,
      resumeId: first.resumeId,
      role: { catalogRoleId: null },
    });
    expect(other.skills.length).toBeGreaterThanOrEqual(12);
    expect((await phone.sync()).draftReport).toEqual(other);
    expect((await rowsOf(phone)).resumes).toHaveLength(1);
    expect((await phone.ok('/resume')).resume).toMatchObject(pasted(RESUME));
    expect(await phone.ok('/reports')).toEqual({ reports: [] });
  });

  it.each([
    [422, 'too_short', { resume: pasted('Product manager'), role: ROLE }],
    [422, 'too_long', { resume: pasted(RESUME.repeat(200)), role: ROLE }],
    [400, 'invalid_request', { resume: pasted(RESUME), role: { ...ROLE, title: ' x ' } }],
    [400, 'invalid_request', { resume: RESUME }],
  ])('answers %i %s and stores nothing', async (status, code, body) => {
    const phone = await server.signUp();
    expect(await phone.post('/ai/analyze', body)).toMatchObject({ status, code });
    expect((await rowsOf(phone)).resumes).toEqual([]);
  });
});

describe('POST /ai/plan', () => {
  it("makes one plan of simultaneous calls, from the learner's own date", async () => {
    const phone = await server.signUp('Pacific/Pago_Pago');
    const request = { reportId: (await phone.analyze()).id, dailyMinutes: 25 };
    const replies = await Promise.all([1, 2, 3, 4].map(() => phone.ok('/ai/plan', request)));
    const [{ plan }] = replies;
    expect(replies).toEqual(Array(4).fill({ plan }));
    expect(plan.startDate).toBe('2027-02-28');
    expect(plan.weeks.map(({ days }) => days[6].kind)).toEqual(Array(12).fill('boss'));
    expect((await rowsOf(phone)).plans).toHaveLength(1);
    expect(await phone.sync()).toMatchObject({ dailyMinutes: 25, draftReport: null, plan });
  });

  it("keeps the learner's corrections, also for a later report on the same résumé", async () => {
    const phone = await server.signUp();
    const draft = await phone.analyze();
    const { skillId } = draft.skills.find(({ level }) => level === 'missing');
    const own = { level: 'strong', source: 'self' };
    await phone.ok('/ai/plan', {
      reportId: draft.id,
      dailyMinutes: 15,
      ownLevels: { [skillId]: 'strong' },
    });
    const [stored] = (await phone.ok('/reports')).reports;
    expect(skillIn(stored, skillId)).toMatchObject(own);
    expect(stored.fitScore).toBeGreaterThan(draft.fitScore);
    expect(skillIn(await phone.analyze(RESUME.replaceAll('\n', ' \n\n')), skillId)).toMatchObject(
      own,
    );
    expect(skillIn(await phone.analyze(NEWER_RESUME), skillId)).toMatchObject({ source: 'resume' });
    expect((await phone.ok('/resume')).resume.text).toBe(RESUME);
  });

  it('archives the old plan, whose report then builds nothing', async () => {
    const phone = await server.learner();
    const old = { report: phone.report, plan: phone.plan };
    await phone.buildPlan(NEWER_RESUME);
    const { plans } = await phone.ok('/account/export');
    expect(Object.fromEntries(plans.map(({ id, status }) => [id, status]))).toEqual({
      [old.plan.id]: 'archived',
      [phone.plan.id]: 'active',
    });
    expect(
      await phone.post('/ai/plan', { reportId: old.report.id, dailyMinutes: 15 }),
    ).toMatchObject({ status: 409, code: 'report_archived' });
    expect((await phone.ok('/reports')).reports).toEqual([phone.report, old.report]);
  });
});

describe('POST /ai/reassess', () => {
  it('takes ratings from the 29th date, keeps what is past, and is safe to repeat', async () => {
    const phone = await server.learner();
    const request = { reportId: randomUUID(), ratings: ratingAll(phone, 'strong') };
    server.advanceDays(27);
    expect((await phone.post('/ai/reassess', request)).body.error).toMatchObject({
      code: 'reassessment_not_open',
      opensOn: '2027-03-29',
      message: expect.stringContaining('29 March'),
    });
    server.advanceDays(1);
    const [{ report }, repeat] = await Promise.all(
      [1, 2].map(() => phone.ok('/ai/reassess', request)),
    );
    expect(repeat).toEqual({ report });
    expect(report).toMatchObject({ id: request.reportId, version: 2 });
    expect(report.fitScore).toBeGreaterThan(phone.report.fitScore);
    const { plan } = await phone.sync();
    expect(plan).toMatchObject({
      id: phone.plan.id,
      startDate: '2027-03-01',
      revisions: [{ reportId: report.id }],
    });
    const days = (weeks) => weeks.map((week) => week.days);
    expect(days(plan.weeks.slice(0, 4))).toEqual(days(phone.plan.weeks.slice(0, 4)));
    expect(days(plan.weeks.slice(4))).not.toEqual(days(phone.plan.weeks.slice(4)));
  });

  it('takes a changed résumé at once, and an unchanged one only when ratings open', async () => {
    const phone = await server.learner();
    expect(await reassess(phone, { resume: pasted(RESUME.replaceAll(' ', '  ')) })).toMatchObject({
      status: 409,
    });
    const { body } = await reassess(phone, { resume: pasted(NEWER_RESUME) });
    expect(body.report.fitScore).toBeGreaterThan(phone.report.fitScore);
    expect((await phone.ok('/resume')).resume.text).toBe(NEWER_RESUME);
    server.advanceDays(28);
    const again = await reassess(phone, { resume: pasted(NEWER_RESUME) });
    expect(again.body.report).toMatchObject({ version: 3, skills: body.report.skills });
  });

  it('moves a well-practised skill one level toward its recall', async () => {
    const phone = await server.learner();
    const { skillId } = phone.report.skills[0];
    for (let week = 0; week < 4; week++) {
      await phone.sync(phone.practiceEvents(skillId));
      server.advanceDays(7);
    }
    const { body } = await reassess(phone, { ratings: ratingAll(phone, 'missing') });
    expect(skillIn(body.report, skillId)).toMatchObject({ level: 'needs_work', source: 'recall' });
  });

  it('refuses what does not fit', async () => {
    const phone = await server.learner();
    const ratings = ratingAll(phone, 'strong');
    const eleventh = phone.report.skills[10].skillId;
    server.advanceDays(28);
    for (const body of [
      {},
      { ratings, resume: pasted(NEWER_RESUME) },
      { ratings: {} },
      { ratings: { ...ratings, [eleventh]: 'strong' } },
    ]) {
      expect((await reassess(phone, body)).status).toBe(400);
    }
    expect((await reassess(phone, { ratings, reportId: phone.report.id })).code).toBe(
      'report_exists',
    );
    expect((await reassess(await server.signUp(), { ratings })).code).toBe('no_plan');
    server.advanceDays(55);
    expect((await reassess(phone, { ratings })).status).toBe(200);
    server.advanceDays(1);
    expect(await reassess(phone, { ratings })).toMatchObject({ status: 409, code: 'plan_ended' });
  });

  it('leaves everything as it was when its last write fails', async () => {
    const phone = await server.learner();
    const before = await rowsOf(phone);
    const request = { reportId: randomUUID(), resume: pasted(NEWER_RESUME) };
    const repair = () => server.query('alter table users drop constraint if exists broken');
    onTestFinished(async () => void (await repair()));
    await server.query('alter table users add constraint broken check (false) not valid');
    const failed = await phone.post('/ai/reassess', request);
    expect(failed).toMatchObject({ status: 500, code: 'server_error' });
    expect(await rowsOf(phone)).toEqual(before);
    // The database's error quotes the row, and so the résumé.
    expect(server.logs.join()).toContain('23514');
    expect(server.logs.join() + JSON.stringify(failed.body)).not.toMatch(/carrier|dispatchers/);
    await repair();
    expect((await phone.ok('/ai/reassess', request)).report.version).toBe(2);
  });
});
