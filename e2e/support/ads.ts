/** Selects the fake provider's mode for every later page load. */
export function presetAdMode(page, mode) {
  return page.addInitScript((value) => localStorage.setItem('scanwren.dev.adMode', value), mode);
}

export async function leaveAndReturn(app) {
  await app.setAppStatus('background');
  await app.setAppStatus('active');
}

export function waitForAdRequest(page, method) {
  return page.waitForFunction(
    (name) => window.scanwrenDev.adProvider.calls.some((call) => call.method === name),
    method,
  );
}

export function setAdMode(page, mode) {
  return page.evaluate((value) => window.scanwrenDev.adProvider.setMode(value), mode);
}
