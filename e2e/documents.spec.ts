import { presetAdMode, setAdMode } from './support/ads';
import { createPagePhoto } from './support/documentScenes';
import { seedNumberedDocument } from './support/exportDriver';
import { expect, test } from './support/fixtures';

const getRows = (page) => page.getByRole('button', { name: /\d pages? · / });
/** FlashList recycles its cells, so the DOM order is not the visible order. */
const getVisibleRowTexts = (page) =>
  getRows(page).evaluateAll((rows) =>
    rows
      .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
      .map((row) => row.textContent),
  );
const listPageDirectories = (page) =>
  page.evaluate(() => window.scanwrenDev.services.files.listDirectory('documents/pages'));

test('documents are imported, found, renamed, opened and deleted', async ({ page, app }) => {
  await presetAdMode(page, 'absent');
  await app.open('/documents');

  await test.step('an import opens the editor and then heads the list', async () => {
    await expect(page.getByText('No documents yet')).toBeVisible();
    await seedNumberedDocument(page, 'Résumé', 2);
    const buffer = await createPagePhoto({ width: 480, height: 640 });
    await app.pickFiles('Import from gallery', [{ name: 'page.jpg', mimeType: 'image/jpeg', buffer }]);
    await expect(page).toHaveURL(/\/editor\//);
    await app.pressButton('Back');
    await expect
      .poll(() => getVisibleRowTexts(page))
      .toEqual([expect.stringMatching(/^Scan .*1 page · Today$/), 'Résumé2 pages · Today']);
    await expect(page.getByText('2 documents · 3 pages')).toBeVisible();
  });

  await test.step('a banner moves and covers no control', async () => {
    const controls = [page.getByRole('searchbox'), getRows(page).last(), app.getButton('Scan document')];
    const getBoxes = () => Promise.all(controls.map((control) => control.boundingBox()));
    const initialBoxes = await getBoxes();
    await setAdMode(page, 'instant');
    const bannerBox = await page.getByRole('group', { name: 'Advertisement' }).boundingBox();
    expect(await getBoxes()).toEqual(initialBoxes);
    expect(bannerBox.y + bannerBox.height).toBeLessThanOrEqual(initialBoxes[2].y - 16);
  });

  await test.step('search ignores case and accents', async () => {
    await page.getByRole('searchbox').fill('RESUME ');
    await expect(getRows(page)).toHaveText([/^Résumé/]);
    await page.getByRole('searchbox').fill('passport');
    await expect(page.getByText('No matching documents')).toBeVisible();
    await app.pressButton('Clear search');
    await expect(getRows(page)).toHaveCount(2);
  });

  await test.step('a new name survives a reload', async () => {
    await app.pressButton('More options for Résumé');
    await app.pressButton('Rename');
    await page.getByLabel('Document name').fill(' Application ');
    await app.pressButton('Save');
    await expect(getRows(page).filter({ hasText: /^Application2 pages/ })).toBeVisible();
    await app.reload();
    await getRows(page).filter({ hasText: 'Application' }).click();
    await expect(page.getByRole('heading', { name: 'Application' })).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('deleting asks first and removes the files', async () => {
    for (const [answer, expectedRowCount] of [
      ['Cancel', 2],
      ['Delete', 1],
    ]) {
      await app.pressButton('More options for Application');
      await app.pressButton('Delete');
      await page
        .getByRole('dialog', { name: 'Delete this document?' })
        .getByRole('button', { name: answer })
        .click();
      await expect(getRows(page)).toHaveCount(expectedRowCount);
    }
    await expect.poll(() => listPageDirectories(page)).toHaveLength(1);
  });

  await test.step('a failed query offers Retry', async () => {
    await app.openTab('History');
    await app.queryRows('ALTER TABLE pages RENAME TO unreadable_pages');
    await app.openTab('Documents');
    await expect(page.getByText('Your documents didn’t load')).toBeVisible();
    await app.queryRows('ALTER TABLE unreadable_pages RENAME TO pages');
    await app.pressButton('Retry');
    await expect(getRows(page)).toHaveCount(1);
  });

  await app.pressButton('Scan document');
  await expect(page).toHaveURL(/\/document$/);
});
