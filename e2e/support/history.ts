import { randomUUID } from 'node:crypto';

import {
  createSampleScan,
  createSampleScans,
  SAMPLE_SCAN_COUNT,
} from '../../dev/sampleData/createSampleScans';
import { insertScans } from '../../src/database/scanRepository';

/** Stores `records` in the page's database. History shows them when its tab is next opened. */
function storeRecords(page, records) {
  const runAsync = (...statement) =>
    page.evaluate((args) => window.scanwrenDev.services.database.runAsync(...args), statement);
  return insertScans({ runAsync }, records);
}

/** Stores scans of every type; the newest is a link to example.org. */
export function addSampleScans(page, recordCount = SAMPLE_SCAN_COUNT) {
  return storeRecords(page, createSampleScans(recordCount, randomUUID));
}

/** Each entry of `partialRecords` needs only a `value`. */
export function addScans(page, partialRecords) {
  return storeRecords(
    page,
    partialRecords.map((fields) => createSampleScan({ id: randomUUID(), ...fields })),
  );
}

/** Drags `row` to the left by `distance` pixels and leaves the mouse button down. */
export async function dragRow(page, row, distance) {
  await row.hover({ position: { x: 260, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 260 - distance, y + 30, { steps: 8 });
}
