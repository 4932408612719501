import { addAbortListener } from "node:events";
import { ApiError } from "../http/apiError";
import { TIME_LIMIT } from "../time";
import { VisionProcess } from "./process";

type PoolSettings = {
  modelsDir?: string;
  size: number;
  /** About as many as can be served within the time limit. */
  maxWaiting: number;
};

type Waiter<Api extends object> = {
  borrower: string;
  resolve: (child: VisionProcess<Api>) => void;
  reject: (reason: unknown) => void;
};

/** Warm vision processes, lent to borrowers in turn. It starts with one and grows when work has to wait. */
export class VisionPool<Api extends object> {
  readonly #children = new Set<VisionProcess<Api>>();
  readonly #idle: VisionProcess<Api>[] = [];
  readonly #waiters = new Set<Waiter<Api>>();
  #isClosed = false;

  constructor(private readonly settings: PoolSettings) {}

  async start(prepare: (vision: Api) => Promise<void> = async () => undefined): Promise<void> {
    await this.serve("start-up", prepare).catch((cause: Error) => {
      throw new Error(`Could not start vision: ${cause.message}`, { cause });
    });
  }

  /** For a request that waits for its answer: it is refused at once if the line is too long for the time limit. */
  async serve<T>(userId: string, work: (vision: Api) => Promise<T>): Promise<T> {
    if (this.#waiters.size >= this.settings.maxWaiting) throw new ApiError("busy");
    return this.lend(userId, AbortSignal.timeout(TIME_LIMIT), work);
  }

  /** When the signal aborts, the process is killed and the work fails with the signal's reason. */
  async lend<T>(borrower: string, signal: AbortSignal, work: (vision: Api) => Promise<T>): Promise<T> {
    const child = await this.#borrow(borrower, signal);
    const listener = addAbortListener(signal, () => child.kill(signal.reason));
    try {
      return await work(child.api);
    } finally {
      listener[Symbol.dispose]();
      this.#takeBack(child);
    }
  }

  close(): void {
    this.#isClosed = true;
    this.#turnAway(new ApiError("busy"));
    for (const child of this.#children) child.kill();
  }

  async #borrow(borrower: string, signal: AbortSignal): Promise<VisionProcess<Api>> {
    if (this.#isClosed) throw new ApiError("busy");
    return new Promise((resolve, reject) => {
      const waiter = { borrower, resolve, reject };
      this.#waiters.add(waiter);
      addAbortListener(signal, () => this.#waiters.delete(waiter) && reject(signal.reason));
      const idle = this.#idle.pop();
      if (idle) this.#takeBack(idle);
      else this.#grow();
    });
  }

  #takeBack(child: VisionProcess<Api>): void {
    const [waiter] = this.#waiters;
    if (!child.isFit) {
      child.kill();
      this.#children.delete(child);
      this.#grow();
    } else if (waiter) {
      this.#waiters.delete(waiter);
      this.#sendToBack(waiter.borrower);
      waiter.resolve(child);
    } else {
      this.#idle.push(child);
    }
  }

  #sendToBack(borrower: string): void {
    for (const waiter of [...this.#waiters].filter((waiting) => waiting.borrower === borrower)) {
      this.#waiters.delete(waiter);
      this.#waiters.add(waiter);
    }
  }

  #grow(): void {
    if (this.#isClosed || this.#children.size >= this.settings.size) return;
    const child = new VisionProcess<Api>(this.settings.modelsDir);
    this.#children.add(child);
    child.started.then(
      () => this.#takeBack(child),
      (error) => {
        this.#children.delete(child);
        if (this.#children.size === 0) this.#turnAway(error);
      },
    );
  }

  #turnAway(reason: unknown): void {
    for (const { reject } of this.#waiters) reject(reason);
    this.#waiters.clear();
  }
}
