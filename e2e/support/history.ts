/** Stores `recordCount` sample scans of every type; the newest is a link to example.org. */
export function addSampleScans(page, recordCount = 20) {
  return page.evaluate((count) => {
    const { addSampleScans, services } = window.scanwrenDev;
    return addSampleScans(services.database, count);
  }, recordCount);
}

/** Stores text scans, with the fields of each entry of `records` in place of the defaults. */
export function addScans(page, records) {
  return page.evaluate((partialRecords) => {
    const { saveScans, services } = window.scanwrenDev;
    const defaults = { format: 'qr_code', type: 'text', category: 'text', starred: false, source: 'camera' };
    const createdAt = new Date().toISOString();
    return saveScans(
      services.database,
      partialRecords.map((record) => ({ id: crypto.randomUUID(), createdAt, ...defaults, ...record })),
    );
  }, records);
}

/** Drags `row` to the left by `distance` pixels and leaves the mouse button down. */
export async function dragRow(page, row, distance) {
  await row.hover({ position: { x: 260, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 260 - distance, y + 30, { steps: 8 });
}
