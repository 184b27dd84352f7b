import {
  answerChoice,
  button,
  byId,
  expect,
  onboard,
  reachReport,
  reopen,
  test,
} from './support/fixtures';

test('a double tap claims one lesson, which resumes half done and binds a second phone', async ({
  page,
  browser,
  server,
}) => {
  await onboard(page);
  await byId(page, 'day-1-1').dblclick();
  await button(page, 'Use my free lesson').click();
  await answerChoice(page);
  await button(page, 'Continue').click();
  await page.getByRole('textbox').fill('Half a thought');
  await button(page, 'Close').click();
  await expect(byId(page, 'day-1-2')).toContainText('Locked');

  await reopen(page);
  await byId(page, 'lesson').click();
  await expect(byId(page, 'step-count')).toHaveText('2 of 2');
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');

  await page.goto('/settings/account-key');
  await expect(byId(page, 'account-key')).not.toBeEmpty();
  const key = await byId(page, 'account-key').innerText();
  const second = await browser.newPage({ baseURL: server.url, timezoneId: 'Pacific/Kiritimati' });
  await second.goto('/');
  await button(second, 'I have an account key').click();
  await second.getByRole('textbox').fill(key);
  await button(second, 'Sign in').click();
  await second.getByRole('tab', { name: 'Plan' }).click();
  await byId(second, 'day-1-2').click();
  await expect(byId(second, 'paywall')).toBeVisible();
  await second.close();
});

test('a phone that lost its copy of the new plan leaves onboarding at the next sync', async ({
  page,
}) => {
  await reachReport(page);
  const beforePlan = await page.evaluate(() => JSON.stringify(localStorage));
  await button(page, 'Build my plan').click();
  await expect(byId(page, 'week-1')).toBeVisible();
  await page.goto('/health');
  await page.evaluate((saved) => Object.assign(localStorage, JSON.parse(saved)), beforePlan);
  await page.goto('/');
  await expect(byId(page, 'summary')).toBeVisible();
});
