import { serveWebApp } from "../../../dev/server/serveWebApp";
import downloadModels from "../../downloadModels";

export default async () => {
  await downloadModels();
  if (process.env.APP_URL) return;
  const { url, close } = await serveWebApp();
  process.env.APP_URL = url;
  return close;
};
