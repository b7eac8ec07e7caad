const RETRY_DELAY_MS = 5000;

/** Work that runs only after `requestRun`, or after its last run has failed. */
export class BackgroundTask {
  private isRequested = false;
  private retryAt = 0;

  constructor(
    private readonly work: () => Promise<unknown>,
    private readonly onError: (error: unknown) => void,
  ) {}

  requestRun(): void {
    this.isRequested = true;
  }

  /** Never rejects: an error goes to `onError`. */
  async runIfRequested(): Promise<void> {
    if (!this.isRequested || performance.now() < this.retryAt) return;
    this.isRequested = false;
    try {
      await this.work();
    } catch (error) {
      this.isRequested = true;
      this.retryAt = performance.now() + RETRY_DELAY_MS;
      this.onError(error);
    }
  }
}
