import { EventEmitter } from "node:events";

/** Wakes the requests that are waiting for an account to change. */
export class News {
  readonly #waiting = new EventEmitter().setMaxListeners(0);
  #isClosed = false;

  announce(userId: string): void {
    this.#waiting.emit(userId);
  }

  async waitFor(userId: string, milliseconds: number): Promise<void> {
    if (this.#isClosed) return;
    await new Promise<void>((resolve) => {
      const wake = () => {
        clearTimeout(timer);
        this.#waiting.off(userId, wake);
        resolve();
      };
      const timer = setTimeout(wake, milliseconds);
      this.#waiting.on(userId, wake);
    });
  }

  close(): void {
    this.#isClosed = true;
    for (const userId of this.#waiting.eventNames()) this.#waiting.emit(userId);
  }
}
