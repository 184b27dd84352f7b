import { randomUUID } from 'node:crypto';
import { starterIds } from '@career/rules/content/ids';
import { momentAt } from '@career/rules/time/date';
import { expect } from 'vitest';
import { GOOD_REWRITE, RESUME } from './library';
import type { TestServer } from './server';

export const ROLE = { title: 'Product Manager', seniority: 'mid' };

/** A choice as a phone that lies about its score and skill would send it. */
export function choice(itemId: string, index = 0, text = '') {
  return { itemId, skillId: 'security', score: 0.25, answer: { kind: 'choice', index, text } };
}

export function written(itemId: string, answer: object) {
  return { itemId, skillId: 'security', score: 0.25, answer: { form: 'standard', ...answer } };
}

export function purchase(expiresAt: number, offerId = 'monthly') {
  return {
    store: 'test',
    purchaseId: randomUUID(),
    offerId,
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

export function upload(bytes: Uint8Array, name = 'resume.pdf', field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes]), name);
  return form;
}

/** One signed-in device, which talks to the server as the app does. */
export class Phone {
  readonly device = randomUUID();
  private seq = 0;
  report: any;
  plan: any;

  constructor(
    readonly server: TestServer,
    readonly session: { token: string; userId: string; accountKey: string },
  ) {}

  call(method: string, url: string, body?: unknown) {
    return this.server.call(method, url, body, { authorization: `Bearer ${this.session.token}` });
  }

  get(url: string) {
    return this.call('GET', url);
  }

  post(url: string, body: unknown = {}) {
    return this.call('POST', url, body);
  }

  /** The reply's body, which must be a success. */
  async ok(url: string, body?: unknown) {
    const reply = await (body === undefined ? this.get(url) : this.post(url, body));
    expect(reply.status, JSON.stringify(reply.body?.error)).toBe(200);
    return reply.body;
  }

  async secondPhone() {
    const { accountKey } = this.session;
    const { body } = await this.server.call('POST', '/auth/session', {
      accountKey,
      timezone: 'UTC',
    });
    return Object.assign(new Phone(this.server, { ...body, accountKey }), {
      report: this.report,
      plan: this.plan,
    });
  }

  async analyze(text = RESUME, role = ROLE) {
    return (await this.ok('/ai/analyze', { resume: { source: 'paste', text }, role })).report;
  }

  async buildPlan(text = RESUME, role = ROLE) {
    this.report = await this.analyze(text, role);
    this.plan = (await this.ok('/ai/plan', { reportId: this.report.id, dailyMinutes: 15 })).plan;
    return this;
  }

  lessonId(week: number, day: number): string {
    return this.plan.weeks[week - 1].days[day - 1].lessonId;
  }

  /** Without `at`, the event takes a second of the server's clock. */
  event(type: string, fields = {}, at = this.server.advance(1000), offset = 0) {
    const stamp = { v: 1, id: randomUUID(), device: this.device, seq: this.seq++ };
    return { ...stamp, ...momentAt(at, offset), type, ...fields };
  }

  lessonEvents(lessonId: string) {
    return [
      this.event('lesson_opened', { lessonId }),
      this.event('item_answered', choice(`${lessonId}/i1`)),
      this.event('lesson_finished', { lessonId }),
    ];
  }

  practiceEvents(skillId = 'feedback') {
    const roundId = randomUUID();
    const answers = starterIds(skillId as any)
      .slice(0, 5)
      .map((id) => this.event('practice_answered', { ...choice(id), roundId }));
    return [...answers, this.event('practice_finished', { roundId })];
  }

  bossFields(week = 1) {
    const ids = [...starterIds('feedback'), ...starterIds('influence')].slice(0, 10);
    return { planId: this.plan.id, week, attempts: ids.map((id) => choice(id)) };
  }

  /** Gives the snapshot. Every event must be taken. */
  async sync(events: object[] = []) {
    const { snapshot, rejected } = await this.ok('/sync', { events });
    expect(rejected).toEqual([]);
    return snapshot;
  }

  rewrite(itemId: string, text = GOOD_REWRITE, attemptId = randomUUID()) {
    return this.post('/ai/rewrite', { attemptId, itemId, form: 'standard', text });
  }

  roleplay(itemId: string, turns: string[], replies: string[] = [], attemptId = randomUUID()) {
    return this.post('/ai/roleplay', { attemptId, itemId, form: 'standard', turns, replies });
  }

  async storedEvents() {
    return (await this.ok('/account/export')).events;
  }
}
