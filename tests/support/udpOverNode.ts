import { createSocket as createNodeSocket } from "node:dgram";

/** Stands in for react-native-udp. It binds to loopback, whatever address is asked for. */
export const createSocket = jest.fn((options) => {
  const socket = createNodeSocket(options);
  const bind = socket.bind.bind(socket);
  return Object.assign(socket, { bind: (port) => bind(port, "127.0.0.1") });
});
