import { defineScreens } from './defineScreens';
import { readRenderedPages, seedDocument, setDiskFull, startDrag } from '../support/documentDriver';
import { createPagePhoto } from '../support/documentScenes';
import { expect } from '../support/fixtures';

defineScreens('Page editor', async ({ page, app, t, captureScreen }) => {
  const getRadio = (name) => page.getByRole('radio', { name, exact: true });
  const photos = await Promise.all([1, 2, 3].map((pageNumber) => createPagePhoto({ pageNumber })));
  await app.open('/editor/unknown');
  await expect(page.getByText(t('editor.missingTitle'))).toBeVisible();
  await captureScreen('editor-missing');

  const documentId = await seedDocument(page, { title: 'Rental agreement', photos });
  await app.open(`/editor/${documentId}`);
  await expect(app.getButton(t('editor.zoomIn'))).toBeEnabled();
  await captureScreen('editor-page');

  await app.pressButton(t('editor.crop.title'));
  await startDrag(getRadio(t('editor.crop.corners.bottomRight')), { x: -8, y: -10 });
  await captureScreen('editor-crop');
  await page.mouse.up();
  await app.pressButton(t('common.cancel'));

  await getRadio(t('editor.filters.bw')).click();
  await app.pressButton(t('editor.rotate'));
  await readRenderedPages(page, documentId);
  await app.pressButton(t('editor.zoomIn'));
  await app.pressButton(t('editor.move.title'));
  await app.pressButton(t('editor.move.later'));
  await captureScreen('editor-move');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('editor.addPages'));
  await captureScreen('editor-add-pages');
  await app.pressButton(t('common.close'));

  await setDiskFull(page, true);
  await app.pressButton(t('editor.zoomOut'));
  await getRadio(t('editor.filters.original')).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
  await captureScreen('editor-failure');
  await setDiskFull(page, false);

  await app.getButton(t('common.delete')).click({ clickCount: photos.length, delay: 500 });
  await expect(page.getByText(t('editor.emptyTitle'))).toBeVisible();
  await captureScreen('editor-empty');

  await app.applySettings({ incognito: true });
  await app.open('/document', { image: photos[0] });
  await app.pressButton(t('common.done'));
  await expect(app.getButton(t('editor.zoomIn'))).toBeEnabled();
  await captureScreen('editor-incognito');
  await app.pressButton(t('common.back'));
  await captureScreen('editor-incognito-leave');
});
