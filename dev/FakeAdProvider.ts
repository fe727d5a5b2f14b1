import type { BannerSlot } from '@/domain/ads/adPlacements';
import type { AdProvider, BannerAd } from '@/platform/ads/types';
import { create } from 'zustand';

export const FAKE_AD_MODES = ['instant', 'slow', 'failing', 'absent'] as const;
type FakeAdMode = (typeof FAKE_AD_MODES)[number];

const SLOW_LOAD_DELAY_MS = 4000;

interface FakeAdState {
  mode: FakeAdMode;
  /** Set while the interstitial is on screen. */
  closeInterstitial: (() => void) | null;
}

export class FakeAdProvider implements AdProvider {
  readonly calls: { method: keyof AdProvider; args: unknown[] }[] = [];
  readonly store = create<FakeAdState>(() => ({ mode: 'instant', closeInterstitial: null }));
  private hasInterstitial = false;

  constructor(private readonly createBanner: (slot: BannerSlot) => BannerAd) {}

  setMode(mode: FakeAdMode): void {
    if (!FAKE_AD_MODES.includes(mode)) {
      throw new RangeError(`mode must be one of ${FAKE_AD_MODES.join(', ')}; received ${mode}`);
    }
    this.store.setState({ mode });
  }

  async showBanner(...args: [slot: BannerSlot]): Promise<BannerAd | null> {
    this.calls.push({ method: 'showBanner', args });
    return (await this.simulateLoad()) ? this.createBanner(...args) : null;
  }

  async loadInterstitial(...args: []): Promise<boolean> {
    this.calls.push({ method: 'loadInterstitial', args });
    this.hasInterstitial = await this.simulateLoad();
    return this.hasInterstitial;
  }

  async showInterstitial(...args: []): Promise<{ closed: Promise<void> }> {
    this.calls.push({ method: 'showInterstitial', args });
    if (!this.hasInterstitial) throw new Error('No interstitial is loaded');
    this.hasInterstitial = false;
    const closed = new Promise<void>((resolve) => this.store.setState({ closeInterstitial: resolve }));
    return { closed: closed.then(() => this.store.setState({ closeInterstitial: null })) };
  }

  private async simulateLoad(): Promise<boolean> {
    const { mode } = this.store.getState();
    if (mode === 'failing') throw new Error('Simulated ad load failure');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_LOAD_DELAY_MS));
    return mode !== 'absent';
  }
}
