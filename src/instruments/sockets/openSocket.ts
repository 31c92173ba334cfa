import type { SocketOpener } from "./socket";
import { openTcp } from "./tcp";
import { openUdp } from "./udp";

export const openSocket: SocketOpener = (gateway, listener) =>
  (gateway.transport === "tcp" ? openTcp : openUdp)(gateway, listener);
