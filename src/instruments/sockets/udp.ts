import { Platform } from "react-native";

import { isIpAddress } from "@/instruments/gatewayEntry";

import { faultOf, type SocketOpener } from "./socket";

// The library's own types lean on Node's, which the app does not have.
type Datagrams = {
  on(event: "message", listener: (data: Bytes, from: { address: string }) => void): void;
  on(event: "listening" | "error", listener: (error?: unknown) => void): void;
  bind(port: number, address: string): void;
  addMembership(group: string): void;
  close(): void;
};
type Bytes = { toString(encoding: "latin1"): string };
type UdpLibrary = { createSocket(options: { type: "udp4" }): Datagrams };

/** Every host is in this group already, so joining it sends nothing. */
const ALL_HOSTS = "224.0.0.1";

export const openUdp: SocketOpener = ({ host, port }, listener) => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loaded when first needed, like TCP
  const socket = (require("react-native-udp") as UdpLibrary).createSocket({ type: "udp4" });
  const onlyFrom = isIpAddress(host) ? host : null;
  let binding = true;
  let closed = false;

  // A socket that is closed in the middle of binding could keep the port.
  const endBinding = (): void => {
    if (binding && closed) socket.close();
    binding = false;
  };

  socket.on("message", (data, from) => {
    // iOS may give an IPv4 sender in its IPv6 form.
    if (onlyFrom === null || from.address.replace("::ffff:", "") === onlyFrom) {
      listener.onDatagram(data.toString("latin1"));
    }
  });
  socket.on("error", (error) => {
    endBinding();
    listener.onEnd(faultOf(error));
  });
  socket.on("listening", () => {
    endBinding();
    // Some Android phones drop broadcasts without the multicast lock, which only this call takes.
    if (!closed && Platform.OS === "android") socket.addMembership(ALL_HOSTS);
  });
  socket.bind(port, "0.0.0.0");

  return () => {
    closed = true;
    if (!binding) socket.close();
  };
};
