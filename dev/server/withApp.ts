import { fileURLToPath } from "node:url";
import { parseArgs, styleText } from "node:util";
import { concurrently } from "concurrently";

const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const { PORT: serverPort, APP_PORT: appPort = "8081" } = process.env;

const { commands, result } = concurrently(
  [
    { name: "server", command: "exec node --import tsx server/main.ts", env: lan ? { HOST: "0.0.0.0" } : {} },
    {
      name: "app",
      command: `exec expo start --web --dev-client --max-workers 2 --port ${Number(appPort)} ${lan ? "--lan" : "--localhost"}`,
      env: { BROWSER: "none", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    },
  ],
  { cwd: fileURLToPath(new URL("..", import.meta.url)), prefixColors: ["gray"], killOthersOn: ["success", "failure"] },
);

/** Each prints an address once it listens. */
const listening = commands.map(
  ({ stdout }) => new Promise<void>((resolve) => stdout.subscribe((output) => output.includes("http://") && resolve())),
);

void Promise.all(listening).then(() => {
  const address = `http://localhost:${appPort}${serverPort ? `/?port=${serverPort}` : ""}`;
  console.log(styleText("bold", `\nOpen Penderie at ${address}`));
  console.log("The first load takes a minute. The DEV tab on the right edge has the test logins.\n");
});

await result.catch(() => (process.exitCode = 1));
