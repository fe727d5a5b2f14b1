import { defineScreens } from './defineScreens';
import { expect } from '../support/fixtures';
import { addSampleScans, addScans, dragRow } from '../support/history';

defineScreens('history', async ({ page, app, t, captureScreen }) => {
  const reopenHistory = async () => {
    await app.openTab(t('tabs.documents'));
    await app.openTab(t('tabs.history'));
  };
  await app.open('/history');
  await expect(page.getByText(t('history.empty.title'))).toBeVisible();
  await captureScreen('history-empty');

  await addSampleScans(page, 128);
  await reopenHistory();
  const wifiRow = page.getByRole('button', { name: /^Cafe Guest/ }).first();
  await expect(wifiRow).toBeVisible();
  await captureScreen('history-list');

  await dragRow(page, wifiRow, 170);
  await captureScreen('history-swipe');
  await page.mouse.up();
  await expect(app.getButton(t('common.undo'))).toBeVisible();
  await captureScreen('history-undo');
  await app.pressButton(t('common.undo'));

  await addScans(page, [
    { value: `${'abandon '.repeat(11)}about` },
    { value: 'Donaudampfschifffahrtsgesellschaftskapitänsmütze '.repeat(8), starred: true },
  ]);
  await reopenHistory();
  await app.pressButton(t('history.selection.start'));
  await page
    .getByRole('checkbox', { name: t('history.selection.all'), exact: true })
    .first()
    .click();
  await page.getByRole('checkbox', { name: /^Donau/ }).click();
  await captureScreen('history-selection');
  await app.pressButton(t('history.export.action'));
  await captureScreen('history-export');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('history.date.presets.any'));
  await captureScreen('history-date');
  await page.getByRole('radio', { name: t('history.date.custom') }).click();
  await app.pressButton(t('history.date.previousMonth'));
  await app.getSheet().getByRole('checkbox').nth(8).click();
  await app.getSheet().getByRole('checkbox').nth(21).click();
  await captureScreen('history-date-range');
  await app.pressButton(t('history.date.apply'));
  await captureScreen('history-filtered');

  await page.getByRole('searchbox').fill('zebra');
  await expect(app.getButton(t('history.filters.clear'))).toBeVisible();
  await captureScreen('history-no-matches');

  await app.queryRows('ALTER TABLE scans RENAME TO unreadable_scans');
  await app.pressButton(t('history.filters.clear'));
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('history-load-failed');
});
