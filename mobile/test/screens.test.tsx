import '@/core/i18n';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { starterIds } from '@career/rules/content/ids';
import { SKILL_IDS } from '@career/rules/content/skill';
import { assess } from '@career/rules/report/assess';
import { Actor } from '@career/rules/story/actor';
import { momentAt } from '@career/rules/time/date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ToastProvider } from '@/components/Toast';
import { http } from '@/core/api';
import { catalogSlice, librarySlice } from '@/domains/content/model';
import { synced } from '@/domains/learner/model';
import { readClock } from '@/domains/learner/repository';
import { PlanScreen } from '@/domains/plan/PlanScreen';
import { PracticeScreen } from '@/domains/player/routes';
import { ProgressScreen } from '@/domains/progress/ProgressScreen';
import { openStore } from '@/domains/store/store';
import { TodayScreen } from '@/domains/today/TodayScreen';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-notifications', () => ({}));

const shipped = (path) => JSON.parse(readFileSync(join(__dirname, '../../content', path), 'utf8'));

/** A learner on day 1 whose phone has synced once and is now offline. */
async function offlinePhone() {
  await AsyncStorage.clear();
  http.defaults.adapter = () => Promise.reject(Object.assign(new Error(), { isAxiosError: true }));
  const levels = SKILL_IDS.map((skillId) => ({
    skillId,
    level: 'needs_work' as const,
    evidence: null,
  }));
  const weights = Object.fromEntries(SKILL_IDS.slice(0, 12).map((id) => [id, 0.8]));
  const now = Date.now();
  const { learner } = new Actor(
    assess(levels, weights),
    momentAt(now, -new Date().getTimezoneOffset()),
  );
  const questions = Object.fromEntries(
    SKILL_IDS.flatMap((id) =>
      starterIds(id).map((key, index) => [key, shipped(`starters/${id}.json`).questions[index]]),
    ),
  );
  const skills = SKILL_IDS.map((id) => shipped(`skills/${id}.json`));
  const store = await openStore();
  const server = { coach: 'built-in' as const, testPurchases: false, contentVersion: '1' };
  store.dispatch(
    synced({
      now,
      deviceAt: now,
      userId: 'u',
      snapshot: learner,
      rejected: [],
      server,
      throughSeq: 0,
    }),
  );
  store.dispatch(readClock());
  store.dispatch(
    catalogSlice.actions.catalogFetched({
      key: 'catalog',
      version: '1',
      roles: [],
      skills,
      lessons: {},
    }),
  );
  store.dispatch(
    librarySlice.actions.lessonsFetched({
      key: 'questions',
      version: '1',
      lessons: [],
      questions,
      keep: null,
    }),
  );
  const client = new QueryClient({
    defaultOptions: { queries: { enabled: false, retry: false, gcTime: Infinity } },
  });
  const show = (ui) =>
    render(
      <Provider store={store as any}>
        <QueryClientProvider client={client}>
          <ToastProvider>{ui}</ToastProvider>
        </QueryClientProvider>
      </Provider>,
    );
  return { store, show };
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function answer() {
  expect(screen.queryByTestId('option-feedback')).toBeNull();
  fireEvent.press(screen.getAllByRole('radio')[0]);
  press('Check');
  expect(screen.getAllByTestId('option-feedback').length).toBeGreaterThan(0);
}

test('a practice round is played offline, resumes with no second try, and starts the streak', async () => {
  const { store, show } = await offlinePhone();
  show(<PracticeScreen />);
  answer();
  screen.unmount();

  show(<PracticeScreen />);
  expect(screen.queryByRole('button', { name: 'Check' })).toBeNull();
  for (let question = 2; question <= 5; question += 1) {
    press('Continue');
    answer();
  }
  press('Finish');
  expect(screen.getByText('Practice complete')).toBeTruthy();
  expect(store.getState().outbox.events.map((event) => event.type)).toEqual([
    ...Array(5).fill('practice_answered'),
    'practice_finished',
  ]);
  screen.unmount();

  show(<TodayScreen />);
  expect(await screen.findByText('1-day streak')).toBeTruthy();
});

test('Plan opens on the current week, whose seventh day is the Boss', async () => {
  (await offlinePhone()).show(<PlanScreen />);
  expect(await screen.findByText('Weekly Boss')).toBeTruthy();
  expect(screen.getAllByTestId(/^day-1-/)).toHaveLength(7);
});

test('Progress starts at the fit score, with every skill an estimate', async () => {
  (await offlinePhone()).show(<ProgressScreen />);
  expect(await screen.findByLabelText('Overall score, 40 out of 100')).toBeTruthy();
  expect(screen.getAllByText('Estimate')).toHaveLength(12);
});
