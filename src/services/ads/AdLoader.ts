const LOAD_TIMEOUT_MS = 8000;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Keeps one ad loaded while it is enabled, with a timeout and exponential backoff. */
export class AdLoader<Ad> {
  ad: Ad | null = null;
  private isEnabled = false;
  private failureCount = 0;
  /** Changes when a pending load is abandoned, so that its result is ignored. */
  private attemptId = 0;
  /** The timeout of the pending load, or the delay before a retry. */
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly requestAd: () => Promise<Ad | null>,
    private readonly onChange?: () => void,
  ) {}

  /** A disabled loader keeps its ad and its backoff, and makes no request. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    void this.loadAd();
  }

  /** Discards the ad, any pending load and the backoff, and disables the loader. */
  resetState(): void {
    this.isEnabled = false;
    this.failureCount = 0;
    this.cancelAttempt();
    this.setAd(null);
  }

  /** Discards the ad and retries after the next backoff delay. */
  readonly reportFailure = (): void => {
    this.cancelAttempt();
    const retryDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.timer = null;
      void this.loadAd();
    }, retryDelayMs);
    this.setAd(null);
  };

  private async loadAd(): Promise<void> {
    if (!this.isEnabled || this.ad || this.timer !== null) return;
    const { attemptId } = this;
    this.timer = setTimeout(this.reportFailure, LOAD_TIMEOUT_MS);
    const ad = await this.requestAd().catch(() => null);
    if (attemptId !== this.attemptId) return;
    if (!ad) return this.reportFailure();
    this.cancelAttempt();
    this.setAd(ad);
  }

  private cancelAttempt(): void {
    this.attemptId += 1;
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private setAd(ad: Ad | null): void {
    if (ad === this.ad) return;
    this.ad = ad;
    this.onChange?.();
  }
}
