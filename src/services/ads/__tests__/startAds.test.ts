import fc from 'fast-check';

import { runWithSystemUi } from '@/services/systemUi';

import { AdSimulation } from './AdSimulation';

const MINUTE_MS = 60_000;

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));

describe('ad rules', () => {
  let simulation;
  const startSimulation = (options) => (simulation = new AdSimulation(options)).advanceTime(0);
  const listCallIntervals = (method) =>
    simulation.calls
      .filter((call) => call.method === method)
      .flatMap((call, index, calls) => (index > 0 ? [call.time - calls[index - 1].time] : []));
  const showAndCloseAd = async () => {
    await simulation.leaveAndReturn();
    expect(simulation.isScanningPaused()).toBe(true);
    simulation.closeAd();
    await simulation.advanceTime(5000);
    expect(simulation.isScanningPaused()).toBe(false);
  };

  afterEach(async () => {
    await simulation.stopApp();
    expect(simulation.violations).toEqual([]);
  });

  it('keeps the 3-minute limit across a restart', async () => {
    await startSimulation();
    await showAndCloseAd();
    await simulation.restartApp();
    await simulation.leaveAndReturn('home', 2 * MINUTE_MS);
    expect(simulation.impressionTimes).toHaveLength(1);
    await simulation.leaveAndReturn('appSwitcher', MINUTE_MS);
    expect(simulation.impressionTimes).toHaveLength(2);
  });

  it('keeps the limit when its timestamp cannot be written', async () => {
    await startSimulation({ isWriteFailing: true });
    await showAndCloseAd();
    await simulation.leaveAndReturn();
    expect(simulation.impressionTimes).toHaveLength(1);
  });

  it('shows the next ad after 3 real minutes when the clock is set back a year', async () => {
    await startSimulation();
    await showAndCloseAd();
    simulation.setClockBack(365 * 24 * 60 * MINUTE_MS);
    await simulation.restartApp();
    await simulation.leaveAndReturn();
    expect(simulation.impressionTimes).toHaveLength(1);
    await simulation.leaveAndReturn('home', 3 * MINUTE_MS);
    expect(simulation.impressionTimes).toHaveLength(2);
  });

  it.each(['notificationCentre', 'picker', 'browser', 'link', 'lateLink'])(
    'skips the return from %s and shows on the next ordinary return',
    async (cause) => {
      await startSimulation();
      await simulation.leaveAndReturn(cause, 10 * MINUTE_MS, 5000);
      expect(simulation.impressionTimes).toEqual([]);
      await showAndCloseAd();
    },
  );

  it('treats a chooser and its target as one departure', async () => {
    await startSimulation();
    await runWithSystemUi(async () => undefined);
    await simulation.leaveAndReturn('home', 20_000, 50);
    await simulation.leaveAndReturn('home', MINUTE_MS);
    expect(simulation.impressionTimes).toEqual([]);
  });

  it('shows no second ad after a long visit to the advertiser', async () => {
    await startSimulation();
    await simulation.leaveAndReturn();
    await simulation.leaveAndReturn('home', 10 * MINUTE_MS);
    expect(simulation.impressionTimes).toHaveLength(1);
  });

  it('skips an interstitial that finishes loading just after the return', async () => {
    await startSimulation({ loadOutcome: 'slow' });
    await simulation.leaveAndReturn('home', 3900, MINUTE_MS);
    expect(simulation.impressionTimes).toEqual([]);
    await showAndCloseAd();
  });

  it('resumes scanning and stores nothing when the interstitial fails to show', async () => {
    await startSimulation({ isShowFailing: true });
    await simulation.leaveAndReturn('home', 5000, 5000);
    expect(simulation.isScanningPaused()).toBe(false);
    expect(simulation.storedTimestamp).toBeNull();
    simulation.isShowFailing = false;
    await showAndCloseAd();
  });

  it('resumes scanning when showInterstitial does not answer', async () => {
    await startSimulation();
    simulation.adProvider.showInterstitial = () =>
      new Promise((_resolve, reject) => setTimeout(reject, MINUTE_MS));
    await simulation.leaveAndReturn();
    expect(simulation.isScanningPaused()).toBe(true);
    await simulation.advanceTime(2000);
    expect(simulation.isScanningPaused()).toBe(false);
    await simulation.advanceTime(MINUTE_MS);
  });

  it.each(['failing', 'throwing', 'absent'])(
    'backs off up to 5 minutes when loads are %s',
    async (loadOutcome) => {
      await startSimulation({ loadOutcome });
      await simulation.advanceTime(20 * MINUTE_MS);
      const expectedIntervals = [2, 4, 8, 16, 32, 64, 128, 256, 300, 300].map((seconds) => seconds * 1000);
      expect(listCallIntervals('showBanner')).toEqual(expectedIntervals);
      expect(listCallIntervals('loadInterstitial')).toEqual(expectedIntervals);
    },
  );

  it('ignores a banner that arrives after the timeout', async () => {
    await startSimulation({ loadOutcome: 'timedOut' });
    await simulation.advanceTime(MINUTE_MS);
    expect(simulation.listBannerSlots()).toEqual([]);
  });

  it('removes banners offline and loads them again online', async () => {
    await startSimulation({ pathname: '/history' });
    simulation.setOnline(false);
    expect(simulation.listBannerSlots()).toEqual([]);
    simulation.setOnline(true);
    await simulation.advanceTime(0);
    expect(simulation.listBannerSlots()).toEqual(['result', 'history']);
  });

  it.each(['/vault', '/vault/backup', '/document', '/unlisted'])(
    'postpones retries on %s',
    async (pathname) => {
      await startSimulation({ loadOutcome: 'failing' });
      simulation.openRoute(pathname);
      simulation.configureProvider({ loadOutcome: 'instant', calls: [] });
      await simulation.leaveAndReturn('home', MINUTE_MS, MINUTE_MS);
      expect(simulation.calls).toEqual([]);
      simulation.openRoute('/scan');
      await simulation.advanceTime(0);
      expect(simulation.listBannerSlots()).toEqual(['result']);
    },
  );
});

it('breaks no rule in random sequences of app state, route, network, clock and provider outcomes', async () => {
  const createStep = (weight, method, ...args) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(method), ...args),
  });
  const duration = fc.constantFrom(0, 50, 199, 1000, 3900, 9000, MINUTE_MS, 179_000, 4 * MINUTE_MS);
  const rarelyTrue = fc.constantFrom(false, false, false, true);
  const step = fc.oneof(
    createStep(6, 'leaveAndReturn', fc.constantFrom('home', 'appSwitcher'), duration, duration),
    createStep(
      3,
      'leaveAndReturn',
      fc.constantFrom('notificationCentre', 'picker', 'browser', 'link', 'lateLink'),
      duration,
      duration,
    ),
    createStep(3, 'advanceTime', duration),
    createStep(2, 'openRoute', fc.constantFrom('/scan', '/history', '/documents', '/generate')),
    createStep(
      1,
      'openRoute',
      fc.constantFrom('/vault', '/vault/backup', '/document', '/editor/1', '/settings'),
    ),
    createStep(1, 'setOnline', fc.constantFrom(true, true, false)),
    createStep(
      2,
      'setBlocker',
      fc.constantFrom('resultSheet', 'batch', 'export', 'vault', 'dialog'),
      rarelyTrue,
    ),
    createStep(1, 'setClockBack', fc.constantFrom(1000, 2 * MINUTE_MS, 1440 * MINUTE_MS)),
    createStep(1, 'restartApp', fc.constantFrom('active', 'background', 'unknown')),
    createStep(3, 'closeAd'),
    createStep(
      1,
      'configureProvider',
      fc.record({
        loadOutcome: fc.constantFrom(
          'instant',
          'instant',
          'slow',
          'timedOut',
          'failing',
          'throwing',
          'absent',
        ),
        isShowFailing: rarelyTrue,
      }),
    ),
  );

  let impressionCount = 0;
  const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
    const simulation = new AdSimulation();
    for (const [method, ...args] of steps) {
      await simulation[method](...args);
      await simulation.advanceTime(0);
      simulation.checkState();
    }
    await simulation.stopApp();
    impressionCount += simulation.impressionTimes.length;
    expect(simulation.violations).toEqual([]);
  });
  await fc.assert(property, { seed: 4, numRuns: 1000 });
  // The rules must not hold merely because no ad shows.
  expect(impressionCount).toBeGreaterThan(500);
});
