import { watchAccount } from './support/account';
import {
  answerChoice,
  button,
  byId,
  expect,
  finishLesson,
  moveDays,
  onboard,
  openTab,
  practise,
  reachReport,
  RESUME,
  signIn,
  startTrial,
  test,
  text,
} from './support/fixtures';

test('1. Fresh install', async ({ page }) => {
  await reachReport(page, RESUME.padEnd(500, '.'));
  await expect(byId(page, 'fit-score')).toHaveText(/^(100|[1-9]?\d)\D*$/);
  for (const level of ['Missing', 'Needs work', 'Refresher', 'Strong'])
    await expect(page.getByRole('heading', { name: new RegExp(`^${level}`) })).toBeVisible();
});

test('2. Bad file', async ({ page }) => {
  const exportAccount = watchAccount(page);
  await signIn(page);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Upload file').click();
  const buffer = Buffer.alloc(6 * 1024 * 1024, ' ');
  buffer.write('%PDF-1.7\n');
  await (await choosing).setFiles({ name: 'resume.pdf', mimeType: 'application/pdf', buffer });
  await expect(page.getByRole('alert').filter({ hasText: /5 MB/ })).toBeVisible();
  expect((await (await exportAccount()).json()).resumes).toEqual([]);
});

test('3. Plan shape', async ({ page }) => {
  await onboard(page);
  await expect(button(page, /^Week \d+$/)).toHaveCount(12);
  for (let week = 1; week <= 12; week++) {
    await button(page, `Week ${week}`).click();
    await expect(byId(page, new RegExp(`^day-${week}-`))).toHaveCount(7);
    await expect(byId(page, `day-${week}-7`)).toContainText('Weekly Boss');
  }
});

test('4. Free lesson limit', async ({ page }) => {
  await onboard(page);
  await byId(page, 'day-1-1').click();
  await finishLesson(page);
  await expect(byId(page, 'day-1-1')).toContainText('Done');
  await byId(page, 'day-1-2').click();
  await expect(byId(page, 'paywall')).toBeVisible();
});

test('5. Booster limit', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Boosters');
  const cards = byId(page, /^booster-/);
  const another = (await cards.nth(1).getAttribute('data-testid'))!;
  await cards.first().click();
  await finishLesson(page);
  await byId(page, another).click();
  await expect(byId(page, 'paywall')).toBeVisible();
  await button(page, 'Start 7-day free trial').click();
  await expect(page).toHaveURL(new RegExp(another.replace('booster-', '/booster/')));
  await finishLesson(page);
});

test('6. Daily Practice', async ({ page, server }) => {
  test.slow();
  const exportAccount = watchAccount(page);
  await onboard(page);
  await practise(page);
  // Five starter questions and three lessons make eight cards.
  await startTrial(page);
  await openTab(page, 'Plan');
  for (const day of [1, 2, 3]) {
    await byId(page, `day-1-${day}`).click();
    await finishLesson(page);
  }
  await moveDays(page, server, 1);
  const { snapshot } = await (await exportAccount()).json();
  const cards = Object.values<{ dueAt: string }>(snapshot.cards);
  expect(cards.map(({ dueAt }) => dueAt)).toEqual(Array(8).fill('2027-03-02'));

  await byId(page, 'practice').click();
  for (let number = 1; number <= 5; number++) {
    await expect(byId(page, 'step-count')).toHaveText(`${number} of 5`);
    await expect(byId(page, 'option-feedback')).toHaveCount(0);
    await answerChoice(page);
    await expect(byId(page, 'option-feedback')).toBeVisible();
    await button(page, number < 5 ? 'Continue' : 'Finish').click();
  }
  await expect(text(page, '5 of 5 right')).toBeVisible();
});

test('7. Shields', async ({ page, server }) => {
  test.setTimeout(240_000);
  const summary = byId(page, 'summary');
  // Ten days from a Saturday end on a Monday.
  await server.setClock(Date.parse('2027-03-06T09:00:00Z'));
  await onboard(page);
  for (let day = 1; day <= 10; day++) {
    if (day > 1) await moveDays(page, server, 1);
    await practise(page);
    await expect(summary).toContainText(`${day}-day streak`);
  }
  await expect(summary).toContainText('1 Streak Shield');
  await moveDays(page, server, 2);
  await expect(summary).toContainText('0 Streak Shields');
  await expect(summary).toContainText('10-day streak');
  await expect(byId(page, 'streak-news')).toContainText('Tuesday');
});

test('8. Rest Day', async ({ page, server }) => {
  test.slow();
  const summary = byId(page, 'summary');
  await onboard(page);
  await practise(page);
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await expect(text(page, 'Wednesday is your Rest Day')).toBeVisible();
  await moveDays(page, server, 1);
  await practise(page);
  await moveDays(page, server, 1);
  await expect(summary).toContainText('Rest Day: your streak is safe');
  await moveDays(page, server, 1);
  await expect(summary).toContainText('Finish anything to count today');
  await expect(summary).toContainText('2-day streak');
});

test('10. Offline', async ({ page, context }) => {
  test.slow();
  const exportAccount = watchAccount(page);
  const answersOnServer = async () => {
    const { events } = await (await exportAccount()).json();
    return events.filter(({ type }: { type: string }) => type === 'practice_answered').length;
  };
  await onboard(page);
  await page.goto('/booster/passed-over-not-yet');
  await answerChoice(page);
  await button(page, 'Continue').click();
  await context.setOffline(true);
  await page.getByRole('textbox').fill('What would you need to see from me by June?');
  await button(page, 'Send').click();
  await expect(text(page, 'Needs connection')).toBeVisible();
  await button(page, 'Close').click();
  await practise(page);
  expect(await answersOnServer()).toBe(0);
  await context.setOffline(false);
  await expect.poll(answersOnServer).toBe(5);
});

test('11. Score update', async ({ page }) => {
  const readScore = async () => {
    await openTab(page, 'Progress');
    return parseInt(await byId(page, 'overall-score').innerText());
  };
  await onboard(page);
  const before = await readScore();
  await practise(page);
  expect(await readScore()).toBeGreaterThan(before);
});

test('12. Deletion', async ({ page }) => {
  const exportAccount = watchAccount(page);
  await onboard(page);
  expect((await exportAccount()).status()).toBe(200);
  await openTab(page, 'Today');
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.goto('/');
  await expect(text(page, 'Close the gap to your next role')).toBeVisible();
  expect((await exportAccount()).status()).toBe(401);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /secret:|Northwind|Product Manager/,
  );
});
