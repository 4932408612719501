import { createContext, use } from "react";
import type { Ports } from "./types";

export type * from "./types";

export const PortsContext = createContext<Ports | null>(null);

export const usePorts = (): Ports => {
  const ports = use(PortsContext);
  if (!ports) throw new Error("usePorts needs the provider that createApp sets up.");
  return ports;
};
