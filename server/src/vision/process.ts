import { type ChildProcess, fork } from "node:child_process";
import { createRequire } from "node:module";
import { constants, getPriority, setPriority } from "node:os";
import { pathToFileURL } from "node:url";
import { Refusal } from "@penderie/vision/refusal";
import type { VisionCall, VisionReport } from "./messages";

const CHILD = new URL("./child.ts", import.meta.url);
const TYPESCRIPT_LOADER = pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href;

/** Native allocators keep their peak. A child that has grown past this is replaced, so two fit in 2 GB. */
const MAX_MEMORY_BYTES = 800 * 2 ** 20;

/** Requests must not wait for a core behind pictures. Only root may give a child more priority than its parent has. */
const PRIORITY = Math.max(constants.priority.PRIORITY_BELOW_NORMAL, getPriority());

type Pending = { resolve: (result: unknown) => void; reject: (reason: unknown) => void };

/** One forked child, which answers its calls one at a time. */
export class VisionProcess<Api extends object> {
  readonly started: Promise<unknown>;
  readonly api = new Proxy({} as Api, {
    get: (_, method: string) => (input: unknown) => this.#call({ method, input }),
  });
  readonly #child: ChildProcess;
  #lastCall: Promise<unknown>;
  #pending: Pending | undefined;
  #causeOfDeath: unknown;
  #memoryBytes = 0;

  constructor(modelsDir: string | undefined) {
    this.#child = fork(CHILD, modelsDir ? [modelsDir] : [], {
      // A mesh is many short-lived objects, which a larger young generation collects far less often.
      // The compiler works all through a look, and its usual four threads would crowd the drawing off two cores.
      execArgv: ["--import", TYPESCRIPT_LOADER, "--max-semi-space-size=32", "--v8-pool-size=1"],
      serialization: "advanced",
      // With an arena for each thread, glibc never gives back what the image library frees.
      env: { ...process.env, MALLOC_ARENA_MAX: "2" },
    });
    if (this.#child.pid) setPriority(this.#child.pid, PRIORITY);
    this.#child.on("message", (report: VisionReport) => this.#receive(report));
    this.#child.on("error", (error) => this.kill(error));
    this.#child.on("exit", (code, signal) => this.kill(new Error(`The vision process stopped (${signal ?? code})`)));
    this.started = this.#nextReport();
    this.#lastCall = this.started.catch((error) => this.kill(error));
  }

  get isFit(): boolean {
    return !this.#causeOfDeath && this.#memoryBytes < MAX_MEMORY_BYTES;
  }

  /** Inference cannot be interrupted in any gentler way. */
  kill(reason: unknown = new Error("The vision process was stopped")): void {
    this.#causeOfDeath ??= reason;
    this.#child.kill("SIGKILL");
    this.#pending?.reject(this.#causeOfDeath);
  }

  #call(call: VisionCall): Promise<unknown> {
    const result = this.#lastCall.then(() => {
      if (this.#causeOfDeath) throw this.#causeOfDeath;
      this.#child.send(call);
      return this.#nextReport();
    });
    this.#lastCall = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  #nextReport(): Promise<unknown> {
    return new Promise((resolve, reject) => (this.#pending = { resolve, reject }));
  }

  #receive(report: VisionReport): void {
    this.#memoryBytes = report.memoryBytes;
    if ("fault" in report) this.#pending?.reject(new Refusal(report.fault, report.pieceId));
    else if ("error" in report) this.#pending?.reject(report.error);
    else this.#pending?.resolve(report.result);
  }
}
