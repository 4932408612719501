import { backUp } from "../database/backUp";
import { dataSettings, readSettings } from "../settings";
import { pathArgument, runCommand } from "./runCommand";

await runCommand(async () => {
  const target = pathArgument("npm run backup -- NEW_FOLDER");
  const files = await backUp(readSettings(dataSettings, process.env).DATA_DIR, target);
  console.log(
    `Backed up the database and ${files} files. To restore, start the server with DATA_DIR set to a copy of ${target}`,
  );
});
