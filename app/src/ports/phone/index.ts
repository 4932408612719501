import { shareAsync } from "expo-sharing";
import type { Ports } from "../types";
import { files } from "./files";
import { liveActivity } from "./liveActivity";
import { notifications } from "./notifications";
import { createTokenStore } from "./tokenStore";
import { useShareIn } from "./useShareIn";

export const phonePorts: Omit<Ports, "apiUrl"> = {
  tokenStore: createTokenStore("session-token"),
  retiredTokenStore: createTokenStore("retired-tokens"),
  files,
  notifications,
  liveActivity,
  sharing: { share: ({ uri, mimeType }) => shareAsync(uri, { mimeType }) },
  useShareIn,
};
