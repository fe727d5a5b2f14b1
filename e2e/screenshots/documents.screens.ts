import { defineScreens } from './defineScreens';
import { setAdMode } from '../support/ads';
import { seedNumberedDocument } from '../support/exportDriver';

const LONG_TITLE = 'Nebenkostenabrechnung und Schriftverkehr mit der Hausverwaltung 2026';

defineScreens('documents', async ({ page, app, t, captureScreen }) => {
  await app.open('/documents');
  await setAdMode(page, 'absent');
  await page.getByText(t('documents.emptyTitle')).waitFor();
  await captureScreen('documents-empty');

  await seedNumberedDocument(page, LONG_TITLE, 1);
  await seedNumberedDocument(page, '租赁合同', 2);
  await seedNumberedDocument(page, 'Train receipts', 1);
  await seedNumberedDocument(page, 'Rental agreement', 3);
  await captureScreen('documents-list');
  await setAdMode(page, 'instant');
  await captureScreen('documents-banner');

  await page.getByRole('searchbox').fill('passport');
  await captureScreen('documents-no-match');
  await app.pressButton(t('common.clearSearch'));

  const openMenu = () => app.pressButton(t('documents.menu', { title: LONG_TITLE }));
  await openMenu();
  await captureScreen('documents-menu');
  await app.pressButton(t('common.rename'));
  await captureScreen('documents-rename');
  await app.pressButton(t('common.cancel'));
  await openMenu();
  await app.pressButton(t('common.delete'));
  await captureScreen('documents-delete');

  await app.applySettings({ incognito: true });
  await page.getByText('Train receipts').waitFor();
  await captureScreen('documents-incognito');

  await app.openTab(t('tabs.history'));
  await app.queryRows('ALTER TABLE pages RENAME TO unreadable_pages');
  await app.openTab(t('tabs.documents'));
  await captureScreen('documents-error');
});
