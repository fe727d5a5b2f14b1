import { defineScreens } from './defineScreens';
import {
  denyGalleryAccess,
  injectSaveFailures,
  seedNumberedDocument,
  suspendFileCopy,
} from '../support/exportDriver';

defineScreens('export', async ({ page, app, t, captureScreen }) => {
  const openExport = async (title, destination) => {
    await app.pressButton(t('documents.menu', { title }));
    await app.pressButton(t(`export.actions.${destination}`));
  };
  const selectOption = (value) =>
    page.getByRole('radio', { name: t(`export.options.${value}`), exact: true }).click();

  await app.open('/documents');
  await seedNumberedDocument(page, 'Rental agreement', 3);
  await seedNumberedDocument(page, 'Lecture notes', 6);

  await page.getByRole('button', { name: /^Rental agreement.* · / }).click();
  await app.getButton(t('export.companion')).waitFor();
  await captureScreen('export-bar');
  await app.pressButton(t('common.share'));
  await captureScreen('export-share');
  await selectOption('pdf');
  await captureScreen('export-pdf');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('common.back'));

  await openExport('Lecture notes', 'gallery');
  await app.pressButton(t('export.selectNone'));
  await captureScreen('export-no-selection');
  await app.pressButton(t('export.selectAll'));
  await page.getByRole('checkbox', { name: t('export.page', { pageNumber: 2 }) }).click();
  await captureScreen('export-save');

  await injectSaveFailures(page, ['01.jpg', '05.jpg', '06.jpg']);
  const resumeCopy = await suspendFileCopy(page, '04.jpg');
  await app.pressButton(t('export.actions.gallery'));
  await page.getByText(t('export.progress', { pageNumber: 3, pageCount: 5 })).waitFor();
  await captureScreen('export-progress');
  await resumeCopy();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('export-failure');
  await app.pressButton(t('common.retry'));
  await page.getByText(t('export.savedPages', { count: 5 })).waitFor();
  await captureScreen('export-saved');

  await openExport('Rental agreement', 'companion');
  await captureScreen('export-companion-missing');
  await app.pressButton(t('common.cancel'));

  await denyGalleryAccess(page);
  await openExport('Rental agreement', 'gallery');
  await app.pressButton(t('export.actions.gallery'));
  await captureScreen('export-permission');
});
