import { input, openResult, searchText, summary, tapsAreHeard } from './search.helpers.js';
import { button, expect, test } from './support/index.js';

test.use({ viewport: { width: 360, height: 640 } });

const DEED = 'T12S R5W, Ottawa County, Kansas: Section 14, all; Section 15, all';

/** Resolves once the second tap has had time to act, and taps are heard again. */
async function tapTwice(page, target, position) {
  await target.dblclick({ position });
  await tapsAreHeard(page);
}

test('Save on a note does not also press Navigate, which lies beneath it', async ({
  page,
  context,
}) => {
  await openResult(page, '6 12S 5W 14');
  await button(page, 'Add note').click();
  await input(page, 'Note').fill('Gate code 4417');
  await tapTwice(page, button(page, 'Save'), { x: 40, y: 20 });
  await expect(button(page, 'Edit note')).toBeVisible();
  expect(context.pages()).toHaveLength(1);
});

test('Save on a deed does not also open the tract beneath, and Back goes back once', async ({
  page,
}) => {
  await searchText(page, DEED);
  await button(page, 'Save all').click();
  await tapTwice(page, button(page, 'Save'), { x: 80, y: 10 });
  await page
    .getByRole('button', { name: /^Tract 1: / })
    .last()
    .click();
  await tapTwice(page, button(page, 'Back'));
  await expect(summary(page).getByText('2 tracts', { exact: true })).toBeVisible();
});
