import {
  button,
  byId,
  expect,
  finishLesson,
  moveDays,
  onboard,
  test,
  text,
} from './support/fixtures';

test('a declined purchase opens nothing, an approved one opens what was tapped, and it expires', async ({
  page,
  server,
}) => {
  await onboard(page);
  await byId(page, 'day-1-1').click();
  await finishLesson(page);
  await byId(page, 'day-1-2').click();
  await page.getByRole('radio', { name: /^Monthly/ }).click();

  await button(page, /^Subscribe for/).click();
  await page.getByRole('radio', { name: 'Decline' }).click();
  await button(page, 'Confirm').click();
  await expect(text(page, /The store declined/)).toBeVisible();

  await button(page, /^Subscribe for/).click();
  await button(page, 'Confirm').click();
  await expect(byId(page, 'step-count')).toHaveText('1 of 2');

  await moveDays(page, server, 32);
  await expect(text(page, 'Your Pro plan has ended')).toBeVisible();
});
