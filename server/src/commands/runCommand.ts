import { resolve } from "node:path";

/** Ends a failed command with its message alone. */
export const runCommand = (command: () => Promise<void>): Promise<void> =>
  command().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });

/** The command's one argument, as a path from the folder where `npm run` was typed. */
export const pathArgument = (usage: string): string => {
  const [path, ...others] = process.argv.slice(2);
  if (!path || path.startsWith("-") || others.length > 0) throw new Error(`Usage: ${usage}`);
  return resolve(process.env.INIT_CWD ?? "", path);
};
