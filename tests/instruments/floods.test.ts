import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

import { subscribe } from "valtio";

import { connectLink, disconnectLink } from "@/instruments/link";
import { linkState } from "@/instruments/linkStore";
import { entitlementState } from "@/pro/proStore";
import { windState } from "@/wind/windStore";

import { windLine } from "../../tools/gateway/sentences";
import { startStandIn } from "../../tools/gateway/standIn";

/** Far above what the test itself leaves behind, and far below a link that kept what it heard. */
const FLAT_MB = 5;

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

let gateway;

function heapMb() {
  collectGarbage();
  return process.memoryUsage().heapUsed / 1e6;
}

/** Gives the sockets a turn and moves the link's clock on, until the condition holds. */
async function until(holds, fakeStepMs = 100) {
  for (let tries = 0; tries < 2000 && !holds(); tries++) {
    await sleep(2);
    jest.advanceTimersByTime(fakeStepMs);
  }
  expect(holds()).toBe(true);
}

async function goLive(transport, linesPerSecond) {
  gateway = await startStandIn({ transport, linesPerSecond });
  connectLink({ host: "127.0.0.1", port: gateway.port, transport, format: "n0183" });
  await until(() => linkState.state === "live", 1);
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(entitlementState, { proActive: true, productId: "demo.pro" });
});

afterEach(async () => {
  disconnectLink();
  await gateway.close();
});

describe.each(["tcp", "udp"])("over %s", (transport) => {
  test("100 MB with no line end is not kept, and the wind after it is read", async () => {
    await goLive(transport, 200);
    await gateway.setMode("stop");
    const before = heapMb();
    for (let chunk = 0; chunk < 12_500; chunk++) {
      await gateway.send("x".repeat(8000));
      await nextTurn();
    }
    expect(heapMb() - before).toBeLessThan(FLAT_MB);

    jest.advanceTimersByTime(11_000);
    gateway.setWind({ twaDeg: -100, twsKn: 22 });
    await gateway.setMode("send");
    await until(() => linkState.state === "live" && windState.now.twsKn === 22);
    expect(windState.now.tack).toBe("port");
  });

  test("a minute at 4,000 lines a second is not kept, and changes the wind twice a second", async () => {
    await goLive(transport, 200);
    await gateway.setMode("stop");
    const before = heapMb();
    let changes = 0;
    const stop = subscribe(windState, () => (changes += 1), true);
    const fortyLines = `${windLine({ twaDeg: 45, twsKn: 14 }, "n0183")}\r\n`.repeat(40);
    for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 10) {
      await gateway.send(fortyLines);
      await nextTurn();
      jest.advanceTimersByTime(10);
    }
    stop();
    expect(heapMb() - before).toBeLessThan(FLAT_MB);
    expect(linkState.state).toBe("live");
    expect(changes).toBeLessThan(3 * 60);
  });

  test("a gateway that is unplugged fifty times leaves nothing behind", async () => {
    await goLive(transport, 200);
    const before = heapMb();
    for (let round = 0; round < 50; round++) {
      await gateway.setMode("refuse");
      await until(() => linkState.state === "stale", 5000);
      jest.advanceTimersByTime(32_000);
      await gateway.setMode("send");
      await until(() => linkState.state === "live", 250);
    }
    expect(heapMb() - before).toBeLessThan(FLAT_MB);
    disconnectLink();
    await until(() => gateway.listeners() === 0 && jest.getTimerCount() === 0, 0);
  });
});
