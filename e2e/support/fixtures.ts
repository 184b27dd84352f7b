import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { bestOption } from './answer-key';
import { startServer, type TestServer } from './server-process';

export { expect, type TestServer };

export const DAY_MS = 86_400_000;
/** Every test starts on this Monday morning, whatever the real date. */
export const START = Date.parse('2027-03-01T09:00:00Z');

export const RESUME = `Dana Reyes
Experience
Product Analyst, Northwind, 2024 - Present
- Built SQL dashboards and analyzed funnel data, which raised conversion by 18%.
- Helped with user interviews for the checkout redesign.
- Assisted with roadmap prioritization.
Project Lead, Contoso, 2016 - 2019
- Led A/B tests on pricing pages that increased revenue by 12%.
- Managed stakeholders across 5 departments and delivered the launch 3 weeks early.
Education
BSc Economics, Leeds University, 2015`;

const WRITTEN_ANSWER =
  'I understand your concern. I propose that we agree on the goal today, and I will send a plan by Friday.';

export const test = base.extend<object, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: async ({ server }, provide) => {
    await server.setClock(START);
    await provide(server.url);
  },
});

// Covered screens stay in the page, so these find only what can be seen.
export const byId = (page: Page, id: string | RegExp): Locator =>
  page.getByTestId(id).filter({ visible: true });
export const text = (page: Page, words: string | RegExp): Locator =>
  page.getByText(words).filter({ visible: true });
export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function signIn(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(button(page, 'Upload file')).toBeVisible();
}

export async function reachReport(page: Page, resume = RESUME): Promise<void> {
  await signIn(page);
  await text(page, 'Paste the text').click();
  await page.getByRole('textbox', { name: 'Résumé text' }).fill(resume);
  await button(page, 'Next').click();
  await expect(page).toHaveURL(/skills/);
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: /^Product Manager/ }).click();
  await button(page, 'Next').click();
  await expect(byId(page, 'fit-score')).toBeVisible();
}

/** From a fresh install to the Plan tab. */
export async function onboard(page: Page, resume = RESUME): Promise<void> {
  await reachReport(page, resume);
  await button(page, 'Build my plan').click();
  await expect(byId(page, 'week-1')).toBeVisible();
  // The phone saves a moment after it draws, and a test may reload at once.
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('claims'));
}

/** Picks the best option, or one that is not, and checks it. In a script it picks the first line. */
export async function answerChoice(page: Page, isRight = true): Promise<void> {
  const best = bestOption((await byId(page, 'prompt').textContent()) ?? '');
  const radios = page.getByRole('radio', { disabled: false });
  await radios
    .filter(isRight ? { hasText: best } : { hasNotText: best })
    .first()
    .click();
  await button(page, 'Check').click();
}

export async function answerItem(page: Page, isRight = true): Promise<void> {
  const next = button(page, /^(Continue|Finish)$/);
  const send = button(page, /^(Send|Get feedback)$/);
  if (await button(page, 'Check').isVisible()) return answerChoice(page, isRight);
  for (let turn = 1; !(await next.isVisible()); turn++) {
    await page.getByRole('textbox').fill(`${WRITTEN_ANSWER} That is step ${turn}.`);
    await send.click();
    await expect(next.or(text(page, `Turn ${turn + 1} of`))).toBeVisible();
  }
}

/** Answers every item from the one on screen to the last. */
export async function answerAll(page: Page, isRight = true): Promise<void> {
  const counter = byId(page, 'step-count');
  const [first = 1, count = 0] = (await counter.innerText()).split(' of ').map(Number);
  for (let number = first; number <= count; number++) {
    await expect(counter).toHaveText(`${number} of ${count}`);
    await answerItem(page, isRight);
    await button(page, /^(Continue|Finish)$/).click();
  }
}

/** Plays the lesson or booster that was just tapped, claiming it if asked, and closes it. */
export async function finishLesson(page: Page): Promise<void> {
  const claim = button(page, 'Use my free lesson');
  await expect(claim.or(byId(page, 'step-count'))).toBeVisible();
  if (await claim.isVisible()) await claim.click();
  await answerAll(page);
  await button(page, 'Finish').click();
  await expect(text(page, /^(Lesson|Booster) complete$/)).toBeVisible();
  await button(page, 'Done').click();
}

/** From any tab, plays a round of Daily Practice and returns to Today. */
export async function practise(page: Page, isRight = true): Promise<void> {
  await openTab(page, 'Today');
  await byId(page, 'practice').click();
  await answerAll(page, isRight);
  await expect(text(page, 'Practice complete')).toBeVisible();
  await button(page, 'Done').click();
}

/** Opens the app afresh on Today, and waits for the sync that sends its work and sets its clock. */
export async function reopen(page: Page): Promise<void> {
  await page.goto('about:blank');
  const synced = page.waitForResponse((reply) => reply.url().endsWith('/sync') && reply.ok());
  await page.goto('/');
  await (await synced).finished();
  await expect(byId(page, 'summary')).toBeVisible();
}

/** Closes the app, moves the server's clock and opens the app on Today. */
export async function moveDays(page: Page, server: TestServer, days: number): Promise<void> {
  await page.goto('about:blank');
  await server.setClock(server.now() + days * DAY_MS);
  await reopen(page);
}

/** Starts the trial and returns to Today. */
export async function startTrial(page: Page): Promise<void> {
  await page.goto('/paywall');
  await button(page, 'Start 7-day free trial').click();
  await expect(byId(page, 'summary')).toContainText('Trial: 7 days left');
}
