import { join } from "node:path";
import type { Ports } from "@penderie/server/ports";
import type { Switches } from "./devRoutes";
import { fixedWeather } from "./fixedWeather";
import { Inbox } from "./inbox";
import { LocalStore } from "./localStore";
import { PushRecorder } from "./pushRecorder";

export const createStandIns = (dataDir: string) => {
  const switches: Switches = { weather: "mild", nextPurchase: "succeeded" };
  const inbox = new Inbox();
  const pushes = new PushRecorder();
  const store = new LocalStore(join(dataDir, "store.json"));
  const ports: Ports = { mail: inbox, sms: inbox, push: pushes, receipts: store, weather: fixedWeather(switches) };
  return { switches, inbox, pushes, store, ports };
};

export type StandIns = ReturnType<typeof createStandIns>;
