import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";

import { WebSocketServer } from "ws";

export const LOOPBACK = "127.0.0.1";

export type Outlet = {
  port: number;
  /** Resolves once the text has left, so that a fast sender waits for a slow reader. */
  send: (text: string) => Promise<unknown>;
  listeners: () => number;
  close: () => Promise<unknown>;
};

/** `onText` hears whatever a client writes, which the app never should. */
type OutletOpener = (port: number, onText: (text: string) => void) => Promise<Outlet>;

const toAll = <T>(
  clients: Iterable<T>,
  write: (client: T, done: () => void) => void,
): Promise<unknown> =>
  Promise.all(
    [...clients].map((client) => new Promise<void>((done) => write(client, () => done()))),
  );

const tcp: OutletOpener = async (port, onText) => {
  const clients = new Set<Socket>();
  const server = createServer((client) => {
    clients.add(client);
    client.on("data", (data) => onText(String(data)));
    client.on("error", () => client.destroy());
    client.on("close", () => clients.delete(client));
  });
  await once(server.listen(port, LOOPBACK), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    send: (text) => toAll(clients, (client, done) => client.write(text, "latin1", done)),
    listeners: () => clients.size,
    close: () => {
      for (const client of clients) client.destroy();
      return once(server.close(), "close");
    },
  };
};

const ws: OutletOpener = async (port, onText) => {
  const server = new WebSocketServer({ host: LOOPBACK, port });
  server.on("connection", (client) => {
    client.on("message", (data) => onText(String(data)));
    client.on("error", () => client.terminate());
  });
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    send: (text) => toAll(server.clients, (client, done) => client.send(text, done)),
    listeners: () => server.clients.size,
    close: () => {
      for (const client of server.clients) client.terminate();
      return new Promise((done) => server.close(done));
    },
  };
};

async function freeUdpPort(): Promise<number> {
  const probe = createSocket("udp4");
  await once(probe.bind(0, LOOPBACK), "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** With UDP it is the app that listens, so this sends to the port. */
const udp: OutletOpener = async (port) => {
  const target = port || (await freeUdpPort());
  const socket = createSocket("udp4");
  await once(socket.bind(0, LOOPBACK), "listening");
  return {
    port: target,
    send: (text) =>
      new Promise((done) => socket.send(Buffer.from(text, "latin1"), target, LOOPBACK, done)),
    listeners: () => 0,
    close: () => once(socket.close(), "close"),
  };
};

export const OUTLETS = { tcp, udp, ws };
