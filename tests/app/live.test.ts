import { activateKeepAwakeAsync } from "expo-keep-awake";
import { act } from "expo-router/testing-library";
import { AccessibilityInfo, StyleSheet } from "react-native";

import { disconnectLink } from "@/instruments/link";
import { linkState } from "@/instruments/linkStore";

import { withChecksum } from "../../tools/gateway/sentences";
import { startStandIn } from "../../tools/gateway/standIn";
import {
  find,
  get,
  open,
  realPause,
  restart,
  screen,
  settle,
  tap,
  text,
  type,
  until,
} from "../support/app";

const STALE_INK = "#5C6670";

let gateway;

async function fillIn(options, button = "connect") {
  gateway = await startStandIn({ linesPerSecond: 50, ...options });
  await open({ pro: true }, "/connection");
  await type("host", ` 127.0.0.1:${gateway.port} `);
  await tap(
    `transport-${options.transport}`,
    `format-${options.expects ?? options.format ?? "n0183"}`,
    button,
  );
}

async function goLive(options) {
  await fillIn(options);
  await until(() => linkState.state === "live");
  await tap("back");
}

const reading = () => ["point-of-sail", "tack", "tws"].map(text).join(" | ");

afterEach(async () => {
  await act(async () => disconnectLink());
  await gateway?.close();
});

describe.each(["tcp", "udp"])("over %s", (transport) => {
  test.each(["n0183", "n2000gw"])(
    "acceptance 10: Trim follows %s, and goes stale after ten silent seconds",
    async (format) => {
      await goLive({ transport, format });
      expect([text("live-chip"), reading()]).toEqual([
        "Live",
        "Close-hauled | Starboard tack | 14 kn",
      ]);
      expect(activateKeepAwakeAsync).toHaveBeenCalled();

      await gateway.setMode("stop");
      await realPause(100);
      await settle(9000);
      expect(find("stale")).toBeNull();
      await settle(1000);
      expect([text("stale"), find("live-chip"), reading()]).toEqual([
        "Instrument data stale",
        null,
        "Close-hauled | Starboard tack | 14 kn",
      ]);

      gateway.setWind({ twaDeg: -100, twsKn: 20 });
      await gateway.setMode("send");
      await until(() => find("live-chip"));
      expect(reading()).toBe("Beam reach | Port tack | 20 kn");
    },
  );

  test("acceptance 11: lines with a wrong checksum change nothing", async () => {
    await goLive({ transport });
    await gateway.setMode("bad-checksum");
    gateway.setWind({ twaDeg: -170, twsKn: 40 });
    await until(() => linkState.errorCode === "badChecksum", 500);
    expect(reading()).toBe("Close-hauled | Starboard tack | 14 kn");
  });

  test("Test passes, and leaves the wind and no socket behind", async () => {
    await fillIn({ transport }, "test");
    await until(() => find("test-result"));
    expect(text("test-result")).toContain("wind data is arriving");
    await until(() => gateway.listeners() === 0);
    await tap("back");
    expect([text("tws"), find("live-chip")]).toEqual(["10 kn", null]);
  });
});

test("while live, nothing sets the wind by hand; Disconnect hands it back, held at 50 kn", async () => {
  await goLive({ transport: "tcp", wind: { twaDeg: -45, twsKn: 62 } });
  for (const control of ["wind-dial", "wind-slider", "wind-minus", "manual-input"])
    expect(get(control)).toBeDisabled();
  expect(text("tws")).toBe("62 kn");
  await tap("live-chip", "disconnect", "back");
  expect(reading()).toBe("Close-hauled | Port tack | 50+ kn");
  await tap("wind-minus");
  expect(text("tws")).toBe("49 kn");
  await until(() => gateway.listeners() === 0);
  expect(gateway.received()).toBe("");
});

test("stale advice is greyed under the warning on every screen that shows it", async () => {
  await goLive({ transport: "tcp" });
  await gateway.setMode("refuse");
  await until(() => find("stale"));
  const screens = [
    ["main-sheet", "detail-setting", "close"],
    ["tack", "tack-sheet", "close"],
    ["tab-reef", "reef-count"],
    ["tab-telltales", "situation"],
    ["tab-safety", "situation"],
    ["tab-trim", "point-of-sail"],
  ];
  for (const [way, shown, back] of screens) {
    await tap(way);
    expect(find("stale")).not.toBeNull();
    const words = shown === "tack-sheet" ? screen.getByText(/wind comes over/) : get(shown);
    expect(StyleSheet.flatten(words.props.style).color).toBe(STALE_INK);
    if (back) await tap(back);
  }
});

test("going stale is spoken once, and its warning leads to Disconnect", async () => {
  await goLive({ transport: "tcp" });
  await tap("tab-reef", "tab-trim");
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await gateway.setMode("refuse");
  await until(() => linkState.errorCode === "refused", 1000);
  expect(announce.mock.calls).toEqual([["Instrument data stale"]]);
  await tap("stale");
  expect(text("link-fault")).not.toContain("local network");
  await tap("disconnect", "back", "wind-plus");
  expect([find("stale"), text("tws")]).toEqual([null, "15 kn"]);
});

test("a gateway that is unplugged and comes back is picked up again", async () => {
  await goLive({ transport: "tcp" });
  await gateway.setMode("refuse");
  await until(() => linkState.errorCode === "refused", 1000);
  await gateway.setMode("send");
  await until(() => find("live-chip"), 1000);
  expect(gateway.listeners()).toBe(1);
});

test("a live wind is not restored, and the form is", async () => {
  await goLive({ transport: "tcp" });
  await restart();
  expect([text("tws"), find("live-chip")]).toEqual(["10 kn", null]);
  await tap("tab-more", "connection");
  expect([get("host-field").props.value, get("port-field").props.value]).toEqual([
    "127.0.0.1",
    String(gateway.port),
  ]);
});

test("revoking Pro ends the link", async () => {
  await goLive({ transport: "tcp" });
  await tap("tab-more", "pro", "demo-revoke");
  await until(() => gateway.listeners() === 0);
  expect(linkState.state).toBe("idle");
});

test("a refused connection is an error with the settings hint", async () => {
  await fillIn({ transport: "tcp", mode: "refuse" });
  await until(() => find("link-fault"));
  expect(text("link-state")).toBe("Error");
  expect(text("link-fault")).toMatch(/refused the connection.*local network/);
});

test.each([
  [{ mode: "stop" }, "Test failed", "Nothing is arriving"],
  [{ format: "n2000gw", expects: "n0183" }, "Test failed", "the other format"],
  [{ log: [withChecksum("IIHDT,12,T")] }, "Test passed", "but no wind"],
  [{ log: [withChecksum("WIMWV,30,R,12,N,A")] }, "Test passed", "no speed through the water"],
])("Test on %j says why there is no wind", async (options, verdict, cause) => {
  await fillIn({ transport: "tcp", ...options }, "test");
  await realPause(200);
  await until(() => find("test-result"), 500);
  expect(text("test-result")).toContain(verdict);
  expect(text("link-fault")).toContain(cause);
});

test("a bad host or port is an inline error, and nothing is dialled", async () => {
  await open({ pro: true }, "/connection");
  await tap("connect");
  await type("port", "70000");
  expect([text("host-error"), text("port-error"), text("link-state")]).toEqual([
    "Enter the gateway’s address.",
    "The port must be a whole number from 1 to 65535.",
    "Not connected",
  ]);
});
