import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { http } from '@/core/api';
import { submitRewrite } from '@/domains/player/coach';
import { playerSlice } from '@/domains/player/model';
import { openStore } from '@/domains/store/store';

const item = JSON.parse(
  readFileSync(join(__dirname, '../../content/lessons/feedback/05.json'), 'utf8'),
).items[1];
const text = item.modelAnswer;

async function submitTo(failure) {
  await AsyncStorage.clear();
  const adapter = jest.fn(() => Promise.reject({ isAxiosError: true, ...failure }));
  http.defaults.adapter = adapter;
  const step = {
    itemId: 'feedback-05/i2',
    skillId: 'feedback',
    attemptId: 'a',
    draft: text,
    turns: [],
    replies: [],
    result: null,
  };
  const session: any = {
    key: 'k',
    target: { kind: 'lesson', lessonId: 'feedback-05' },
    form: 'standard',
    steps: [step],
    moves: {},
  };
  const store = await openStore();
  store.dispatch(playerSlice.actions.entered(session));
  const error = await store
    .dispatch(submitRewrite({ session, step: session.steps[0], item, text }))
    .catch((cause) => cause);
  return {
    error,
    calls: adapter.mock.calls.length,
    step: store.getState().player.sessions.k.steps[0],
  };
}

test('after a timeout and one retry, a rewrite gets rubric-only feedback', async () => {
  const { calls, step } = await submitTo({ code: 'ETIMEDOUT' });
  expect(calls).toBe(2);
  expect(step.result?.grading?.by).toBe('rubricOnly');
  expect(step.result?.score).toBeGreaterThanOrEqual(0.75);
});

test.each([
  ['offline', {}],
  ['coach_discarded', { response: { status: 502, data: { error: { code: 'coach_discarded' } } } }],
])('"%s" is an error that keeps the draft and the one try', async (code, failure) => {
  const { error, step } = await submitTo(failure);
  expect(error.code).toBe(code);
  expect(step).toMatchObject({ draft: text, result: null });
});
