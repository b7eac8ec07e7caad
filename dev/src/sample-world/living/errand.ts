/** Work that runs once at a time, and again only after it has been asked for or has failed. */
export class Errand {
  private isWanted = false;
  private running?: Promise<unknown>;

  constructor(
    private readonly work: () => Promise<unknown>,
    /** The next try waits for this. */
    private readonly recover: (error: unknown) => Promise<void>,
  ) {}

  want(): void {
    this.isWanted = true;
  }

  startIfWanted(): void {
    if (!this.isWanted || this.running) return;
    this.isWanted = false;
    this.running = this.work()
      .catch((error: unknown) => {
        this.want();
        return this.recover(error);
      })
      .finally(() => (this.running = undefined));
  }

  async finished(): Promise<void> {
    await this.running;
  }
}
