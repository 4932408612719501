import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import type { Environment } from "@penderie/server/settings";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** `cores` is a list for Linux's taskset, such as "0,1". `root` names another copy of the project. */
type RunOptions = { settings: Environment; cores?: string; root?: string };

/** The command for an entry point without npm around it, so that its own process can be watched and killed. */
export const commandFor = (entry: string, ...args: string[]): string[] => [
  process.execPath,
  "--import",
  "tsx",
  entry,
  ...args,
];

export const DEV_SERVER = commandFor("dev/server/main.ts");

/** Runs a command in the project's folder, with no settings but these. */
export const runInProject = (command: string[], { settings, cores, root = ROOT }: RunOptions) => {
  const { PATH, HOME, MODELS_DIR } = process.env;
  const [program, ...words] = [...(cores ? ["taskset", "-c", cores] : []), ...command];
  const child = spawn(program, words, { cwd: root, env: { PATH, HOME, MODELS_DIR, ...settings } });
  if (!child.pid) throw new Error(`Could not run ${program}`);
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk: Buffer) => chunks.push(chunk));
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  return {
    pid: child.pid,
    stdout: child.stdout,
    exitCode,
    output: (): string => Buffer.concat(chunks).toString(),
    stop: (signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> => {
      child.kill(signal);
      return exitCode;
    },
  };
};

/** A server in a process of its own, on a free port. Resolves once it listens. */
export const spawnServer = async (command: string[], options: RunOptions) => {
  const run = runInProject(command, { ...options, settings: { PORT: "0", ...options.settings } });
  for (;;) {
    const hasExited = await Promise.race([once(run.stdout, "data").then(() => false), run.exitCode.then(() => true)]);
    if (hasExited) throw new Error(run.output());
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(run.output())?.[0];
    if (url) return { ...run, url };
  }
};

const numbersFrom = (program: string, ...args: string[]): number[] =>
  spawnSync(program, args, { encoding: "utf8" }).stdout.match(/\d+/g)?.map(Number) ?? [];

const visionPidsOf = (serverPid: number): number[] =>
  numbersFrom("pgrep", "-P", String(serverPid), "-f", "vision/child.ts");

export const killVision = (serverPid: number): void =>
  visionPidsOf(serverPid).forEach((pid) => process.kill(pid, "SIGKILL"));

/** Resident megabytes of the process and of each of its children. */
export const memoryOf = (pid: number): number[] =>
  numbersFrom("ps", "-o", "rss=", "-p", String(pid), "--ppid", String(pid)).map((kilobytes) => kilobytes / 1024);
