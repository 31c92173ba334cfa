import { router } from "expo-router";
import { act } from "expo-router/testing-library";
import { createConnection } from "react-native-tcp-socket";
import { createSocket } from "react-native-udp";

import { find, launchOn, settle, tap } from "../support/app";
import { ALL_ROUTES } from "../support/screens";
import { storedFor } from "../support/stored";

const SAVED_GATEWAY = JSON.stringify({
  version: 1,
  data: { host: "127.0.0.1", port: 10110, transport: "tcp", format: "n0183" },
});

test.each([
  ["a fresh install", {}],
  [
    "Pro with a saved gateway",
    { ...storedFor({ pro: true, boats: [{}] }), connection: SAVED_GATEWAY },
  ],
])("on %s, launch and every screen use no network", async (_, stored) => {
  const web = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  for (const [name, value] of Object.entries(web))
    Object.defineProperty(global, name, { value, configurable: true });

  await launchOn(stored);
  if (find("accept")) await tap("accept", "skip");
  for (const route of ALL_ROUTES) {
    await act(async () => router.navigate(route));
    await settle(60_000);
  }
  for (const way of [createConnection, createSocket, ...Object.values(web)])
    expect(way).not.toHaveBeenCalled();
});
