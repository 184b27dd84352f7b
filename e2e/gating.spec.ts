import type { Page } from '@playwright/test';
import {
  answerItem,
  button,
  byId,
  DAY_MS,
  expect,
  finishLesson,
  moveDays,
  onboard,
  openTab,
  reopen,
  startTrial,
  test,
  text,
} from './support/fixtures';

const BOOSTER_ID = 'passed-over-not-yet';
const OTHER_BOOSTER = '/booster/declining-the-promotion';

async function expectPaywall(page: Page) {
  await expect(byId(page, 'paywall')).toBeVisible();
  await expect(page.getByTestId('prompt')).toHaveCount(0);
}

/** Claims day 1, taps day 2 and returns the link to that locked lesson. */
async function reachLockedLesson(page: Page) {
  await onboard(page);
  await byId(page, 'day-1-1').click();
  await button(page, 'Use my free lesson').click();
  await expect(byId(page, 'prompt')).toBeVisible();
  await button(page, 'Close').click();
  await byId(page, 'day-1-2').click();
  await expectPaywall(page);
  return `/lesson/${encodeURIComponent(new URL(page.url()).searchParams.get('lesson')!)}`;
}

function syncOf(page: Page, words: string) {
  return page.waitForResponse(
    (reply) => reply.url().endsWith('/sync') && reply.request().postData()!.includes(words),
  );
}

async function openTodaysBooster(page: Page) {
  await Promise.all([syncOf(page, BOOSTER_ID), page.goto(`/booster/${BOOSTER_ID}`)]);
  await expect(byId(page, 'prompt')).toBeVisible();
}

test('a typed link, a reload, Back and Forward do not open a locked lesson', async ({ page }) => {
  const link = await reachLockedLesson(page);
  await page.goBack();
  await expect(byId(page, 'day-1-2')).toContainText('Locked');
  await page.goForward();
  await expectPaywall(page);
  await page.reload();
  await expectPaywall(page);
  await page.goto(link);
  await expectPaywall(page);
});

test('clearing the phone and signing in by key gives no allowance back', async ({ page }) => {
  const link = await reachLockedLesson(page);
  await openTodaysBooster(page);
  await reopen(page);
  await page.goto('/settings/account-key');
  const key = await byId(page, 'account-key').innerText();
  // A page without the app, which would write its state back.
  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());

  await page.goto('/');
  await text(page, 'I have an account key').click();
  await page.getByRole('textbox', { name: 'Account key' }).fill(key);
  await button(page, 'Sign in').click();
  await expect(byId(page, 'summary')).toBeVisible();
  for (const locked of [link, OTHER_BOOSTER]) {
    await page.goto(locked);
    await expectPaywall(page);
  }
});

test('a phone clock set forward gives no second booster', async ({ page }) => {
  await onboard(page);
  await openTodaysBooster(page);
  await reopen(page);
  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await reopen(page);
  await expect(byId(page, 'summary')).toContainText('Week 1 of 12');
  await page.goto(OTHER_BOOSTER);
  await expectPaywall(page);
});

test('a phone clock set back does not revive a trial, even offline', async ({ page, server }) => {
  await onboard(page);
  await startTrial(page);
  await moveDays(page, server, 8);
  await expect(text(page, 'Your trial has ended')).toBeVisible();
  await openTodaysBooster(page);
  await page.goto('about:blank');
  await page.route('**/sync', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() - 7 * DAY_MS);
  await page.goto(OTHER_BOOSTER);
  await expectPaywall(page);
  await expect(button(page, 'Start 7-day free trial')).toHaveCount(0);
});

test('starting the trial lands in the lesson that was tapped', async ({ page }) => {
  const link = await reachLockedLesson(page);
  await button(page, 'Start 7-day free trial').click();
  await expect(page).toHaveURL(link);
  await finishLesson(page);
  await expect(byId(page, 'day-1-2')).toContainText('Done');
});

test('Pro holds on a cold start that cannot reach the API', async ({ page }) => {
  await reachLockedLesson(page);
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await button(page, /^Subscribe for/).click();
  await button(page, 'Confirm').click();
  await expect(byId(page, 'prompt')).toBeVisible();
  await reopen(page);

  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.goto('/plan');
  await byId(page, 'day-1-3').click();
  await expect(byId(page, 'prompt')).toBeVisible();
});

test('a trial that ends mid-lesson lets the lesson finish', async ({ page, server }) => {
  test.slow();
  await reachLockedLesson(page);
  await button(page, 'Start 7-day free trial').click();
  await expect(byId(page, 'prompt')).toBeVisible();
  await server.setClock(server.now() + 7 * DAY_MS + 60_000);
  // Sending this answer tells the phone that the trial is over.
  await Promise.all([syncOf(page, 'item_answered'), answerItem(page)]);
  await button(page, 'Continue').click();
  await finishLesson(page);

  await reopen(page);
  await expect(text(page, 'Your trial has ended')).toBeVisible();
  await expect(text(page, 'could not be saved')).toHaveCount(0);
  await openTab(page, 'Plan');
  await button(page, 'Week 1').click();
  await expect(byId(page, 'day-1-2')).toContainText('Done');
  await byId(page, 'day-1-3').click();
  await expectPaywall(page);
});
