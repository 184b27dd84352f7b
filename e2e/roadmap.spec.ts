import type { Page } from '@playwright/test';
import {
  answerAll,
  button,
  byId,
  DAY_MS,
  expect,
  finishLesson,
  moveDays,
  onboard,
  openTab,
  practise,
  test,
  text,
} from './support/fixtures';

const MISSED_WEEK = 3;

async function photograph(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: test.info().outputPath(`${name}-${colorScheme}.png`),
      animations: 'disabled',
    });
  }
}

async function photographProgress(page: Page, name: string) {
  await openTab(page, 'Progress');
  await byId(page, 'chart').click();
  await photograph(page, name);
  await openTab(page, 'Today');
}

async function chooseWednesday(page: Page) {
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await expect(text(page, /Wednesday is your Rest Day/)).toBeVisible();
  await button(page, 'See my plan').click();
  await expect(byId(page, 'day-2-3')).toContainText('Rest Day');
  await openTab(page, 'Today');
}

async function reassess(page: Page) {
  await openTab(page, 'Plan');
  await photograph(page, 'plan-week-5');
  await button(page, 'Reassess').click();
  const questions = page.getByRole('radiogroup', { name: /^Your level in/ });
  await expect(questions).toHaveCount(10);
  for (const [index, question] of (await questions.all()).entries()) {
    await question
      .getByRole('radio')
      .nth(index % 4)
      .click();
  }
  await button(page, 'Re-tune my plan').click();
  await expect(text(page, 'Levels that moved')).toBeVisible();
  await photograph(page, 'reassessed');
  await button(page, 'See my plan').click();
  await button(page, 'Week 1').click();
  await expect(byId(page, 'day-1-1')).toContainText('Done');
  await openTab(page, 'Today');
}

test('a free learner lives 84 days, through to a second plan', async ({ page, server }) => {
  test.setTimeout(900_000);
  await onboard(page);
  const firstLesson = (await byId(page, 'day-1-1').innerText()).split('\n')[0];
  await openTab(page, 'Today');

  for (let date = 1; date <= 84; date++) {
    const week = Math.ceil(date / 7);
    const day = date - 7 * (week - 1);
    if (week === MISSED_WEEK) {
      await server.setClock(server.now() + DAY_MS);
      continue;
    }
    if (date > 1) await moveDays(page, server, 1);
    await expect(byId(page, 'summary')).toContainText(`Week ${week} of 12`);
    if (date === 8) await chooseWednesday(page);
    if (date === 22) await expect(byId(page, 'lesson')).toHaveCount(1);
    if (date === 29) await reassess(page);
    if (day === 1 && week % 4 === 1) {
      await byId(page, 'lesson').click();
      await finishLesson(page);
    }
    if (day === 2 && week % 2 === 1) await practise(page, week !== 7);
    if (date === 7) {
      await byId(page, 'boss').click();
      await answerAll(page);
      await expect(text(page, 'Boss passed')).toBeVisible();
      await button(page, 'Done').click();
    }
    if (date === 31) await photographProgress(page, 'progress-week-5');
  }

  await moveDays(page, server, 1);
  await photographProgress(page, 'progress-after-week-12');
  await button(page, 'See your closing recap').click();
  await expect(page.getByRole('heading', { name: 'Your 12 weeks', exact: true })).toBeVisible();
  await photograph(page, 'closing-recap');
  await button(page, 'Start a new plan').click();
  await button(page, 'Next').click();
  await button(page, 'Build my plan').click();
  await expect(byId(page, 'day-1-1')).toContainText('Available');
  await expect(text(page, firstLesson)).toHaveCount(0);
  await openTab(page, 'Progress');
  await expect(text(page, /^3\s*Lessons finished$/)).toBeVisible();
});
