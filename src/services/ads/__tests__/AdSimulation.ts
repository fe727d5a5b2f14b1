import { markExternalLaunch, runWithSystemUi } from '@/services/systemUi';
import { useAdBannerStore, useAdConditionStore } from '@/store/adStore';
import { registerOverlay, useOverlayStore } from '@/store/overlayStore';
import { useSettingsStore } from '@/store/settingsStore';

import { FakeAppState } from '../../../../dev/FakeAppState';
import { blockInterstitial } from '../interstitialBlockers';
import { startAds } from '../startAds';

const AD_ROUTES = ['/scan', '/history', '/documents', '/generate'];
const ROUTES_BY_SLOT = { result: ['/scan', '/history'], history: ['/history'], documents: ['/documents'] };
const LOAD_DELAYS_MS = { slow: 4000, timedOut: 20_000 };

const realSetImmediate = setImmediate;
const drainPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/**
 * Runs the ad service under fake timers against a simulated phone and provider. It tracks the true state
 * independently of the service, and lists each broken rule in `violations`.
 */
export class AdSimulation {
  violations = [];
  calls = [];
  impressionTimes = [];
  loadOutcome = 'instant';
  isShowFailing = false;
  isWriteFailing = false;
  storedTimestamp = null;
  pathname = '/scan';
  isOnline = true;
  releaseByBlocker = new Map();
  /** The time of the last return that the user made unprompted, while an interstitial was loaded. */
  eligibleReturnTime = -Infinity;
  hasInterstitial = false;
  closeInterstitial = null;

  constructor(options = {}) {
    Object.assign(this, options);
    this.launchApp('active');
  }

  checkRule(isSatisfied, rule) {
    if (!isSatisfied) this.violations.push(rule);
  }

  recordCall(method, args) {
    this.calls.push({ method, time: performance.now() });
    this.checkRule(AD_ROUTES.includes(this.pathname), `${method} on ${this.pathname}`);
    this.checkRule(!this.releaseByBlocker.has('vault'), `${method} under the vault lock`);
    this.checkRule(this.isOnline, `${method} while offline`);
    this.checkRule(this.appState.getStatus() === 'active', `${method} in the background`);
    this.checkRule(
      args.every((argument) => argument in ROUTES_BY_SLOT),
      `${method} received data`,
    );
  }

  simulateLoad(method, args, createAd) {
    this.recordCall(method, args);
    if (this.loadOutcome === 'throwing') throw new Error('Synchronous load failure');
    if (this.loadOutcome === 'failing') return Promise.reject(new Error('Load failure'));
    if (this.loadOutcome === 'absent') return Promise.resolve(null);
    const delayMs = LOAD_DELAYS_MS[this.loadOutcome];
    return (delayMs ? new Promise((resolve) => setTimeout(resolve, delayMs)) : Promise.resolve()).then(
      createAd,
    );
  }

  adProvider = {
    showBanner: (...args) => this.simulateLoad('showBanner', args, () => ({ Content: () => null })),
    loadInterstitial: (...args) =>
      this.simulateLoad('loadInterstitial', args, () => (this.hasInterstitial = true)),
    showInterstitial: async (...args) => {
      this.recordCall('showInterstitial', args);
      const time = performance.now();
      this.checkRule(time - this.eligibleReturnTime <= 250, 'interstitial without an eligible return');
      this.checkRule(this.releaseByBlocker.size === 0, 'interstitial over a blocker');
      this.checkRule(!this.closeInterstitial, 'interstitial over an interstitial');
      this.checkRule(
        time - (this.impressionTimes.at(-1) ?? -Infinity) >= 180_000,
        'interval under 3 minutes',
      );
      this.hasInterstitial = false;
      if (this.isShowFailing) throw new Error('Show failure');
      this.impressionTimes.push(time);
      return { closed: new Promise((resolve) => (this.closeInterstitial = resolve)) };
    },
  };

  database = {
    runAsync: async (_sql, [, valueJson]) => {
      this.checkRule(
        this.impressionTimes.at(-1) === performance.now(),
        'timestamp written without an impression',
      );
      if (this.isWriteFailing) throw new Error('database or disk is full');
      this.storedTimestamp = JSON.parse(valueJson);
    },
  };

  launchApp(initialStatus) {
    this.appState = new FakeAppState();
    this.appState.setStatus(initialStatus);
    this.eligibleReturnTime = -Infinity;
    useSettingsStore.setState({ lastInterstitialAt: this.storedTimestamp });
    useAdConditionStore.setState({ pathname: this.pathname });
    const subscribeToConnectivity = (listener) => {
      this.notifyConnectivity = listener;
      listener(this.isOnline);
      return () => undefined;
    };
    this.stopAds = startAds({ ...this, subscribeToConnectivity });
    this.appState.setStatus('active');
  }

  async stopApp() {
    this.stopAds();
    this.closeAd();
    for (const blocker of [...this.releaseByBlocker.keys()]) this.setBlocker(blocker, false);
    await this.advanceTime(2500);
  }

  async restartApp(initialStatus = 'active') {
    await this.stopApp();
    this.launchApp(initialStatus);
  }

  /** Drains promises between timers. `advanceTimersByTimeAsync` would wait a real millisecond for each. */
  async advanceTime(durationMs) {
    let hasElapsed = false;
    setTimeout(() => (hasElapsed = true), durationMs);
    await drainPromises();
    while (!hasElapsed) {
      jest.advanceTimersToNextTimer();
      await drainPromises();
    }
  }

  setClockBack = (durationMs) => jest.setSystemTime(Date.now() - durationMs);
  isScanningPaused = () => useOverlayStore.getState().overlayIds.includes('interstitial');
  listBannerSlots = () => Object.keys(ROUTES_BY_SLOT).filter((slot) => useAdBannerStore.getState()[slot]);
  configureProvider = (options) => Object.assign(this, options);

  openRoute(pathname) {
    this.pathname = pathname;
    useAdConditionStore.setState({ pathname });
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.notifyConnectivity(isOnline);
  }

  setBlocker(blocker, isActive) {
    const releaseBlocker = this.releaseByBlocker.get(blocker);
    if (isActive === !!releaseBlocker) return;
    if (isActive) {
      this.releaseByBlocker.set(
        blocker,
        (blocker === 'dialog' ? registerOverlay : blockInterstitial)(blocker),
      );
    } else {
      this.releaseByBlocker.delete(blocker);
      releaseBlocker();
    }
  }

  closeAd() {
    this.closeInterstitial?.();
    this.closeInterstitial = null;
  }

  async leaveAndReturn(cause = 'home', awayDurationMs = 5000, settleDurationMs = 300) {
    const isUnprompted = (cause === 'home' || cause === 'appSwitcher') && !this.closeInterstitial;
    const leaveApp = async (...statuses) => {
      statuses.forEach(this.appState.setStatus);
      await this.advanceTime(awayDurationMs);
    };
    const departures = {
      home: () => leaveApp('background'),
      appSwitcher: () => leaveApp('inactive', 'background'),
      notificationCentre: () => leaveApp('inactive'),
      picker: () => runWithSystemUi(() => leaveApp('background')),
      browser: () => runWithSystemUi(async () => undefined).then(() => leaveApp('inactive', 'background')),
      link: () => leaveApp('background').then(markExternalLaunch),
      lateLink: () => leaveApp('background').then(() => setTimeout(markExternalLaunch, 100)),
    };
    await this.advanceTime(0);
    await departures[cause]();
    // On Android the ad's activity closes before the app's activity resumes.
    this.closeAd();
    await this.advanceTime(0);
    this.eligibleReturnTime = isUnprompted && this.hasInterstitial ? performance.now() : -Infinity;
    this.appState.setStatus('active');
    await this.advanceTime(settleDurationMs);
  }

  checkState() {
    this.checkRule(this.isScanningPaused() === !!this.closeInterstitial, 'pause differs from ad visibility');
    for (const slot of this.listBannerSlots()) {
      const isAllowed = this.isOnline && ROUTES_BY_SLOT[slot].includes(this.pathname);
      this.checkRule(isAllowed && !this.releaseByBlocker.has('vault'), `${slot} banner on ${this.pathname}`);
    }
  }
}
