/** Records opened URLs, started audio playback and vibrations. Returns a function that reads and clears the record. */
export async function recordBrowserCalls(page) {
  await page.addInitScript(() => {
    const calls = (window.browserCalls = { openedUrls: [], sounds: [], vibrations: [] });
    window.open = (url) => void calls.openedUrls.push(url);
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = async function () {
      await play.call(this);
      calls.sounds.push({ durationMs: Math.round(this.duration * 1000), volume: this.volume });
    };
    const vibrate = navigator.vibrate.bind(navigator);
    navigator.vibrate = (pattern) => calls.vibrations.push(...pattern) && vibrate(pattern);
  });
  return (kind) => page.evaluate((name) => window.browserCalls[name].splice(0), kind);
}
