/** A reload releases the previous page's lock a moment after the new page starts. */
const MESSAGE_DELAY_MS = 1000;

/** SQLite's browser storage allows one tab. Shows a message until every other tab of the preview is closed. */
export async function waitForStorageLock(): Promise<void> {
  const message = document.createElement('p');
  message.textContent = 'Scanwren is open in another tab. Close that tab to continue here.';
  message.style.cssText =
    'position:fixed;inset:0;margin:0;padding:40vh 24px;text-align:center;font:600 16px sans-serif;color:#F1F5F9;background:#0B0F14';
  const timer = setTimeout(() => document.body.append(message), MESSAGE_DELAY_MS);
  await new Promise<void>((resolve) => {
    // The lock is held until this promise settles, which is never.
    void navigator.locks.request('scanwren-storage', () => new Promise(() => resolve()));
  });
  clearTimeout(timer);
  message.remove();
}
