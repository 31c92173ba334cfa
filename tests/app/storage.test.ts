import AsyncStorage from "@react-native-async-storage/async-storage";

import formatOne from "../fixtures/storage-v1.json";
import {
  dragThrough,
  find,
  get,
  launch,
  launchOn,
  open,
  restart,
  screen,
  settle,
  tap,
  text,
  type,
} from "../support/app";
import { storedFor } from "../support/stored";

const asStored = (stores) =>
  Object.fromEntries(Object.entries(stores).map(([key, value]) => [key, JSON.stringify(value)]));
const writesTo = (key) =>
  jest.mocked(AsyncStorage.setItem).mock.calls.filter(([written]) => written === key);

async function addBoat(name) {
  await tap("add-boat");
  await type("name", name);
  await tap("save");
}

test("format 1 opens whole", async () => {
  await launchOn(asStored(formatOne));
  expect(["tack", "twa", "tws"].map(text)).toEqual(["Wind von Backbord", "180°", "10 m/s"]);
  expect(find("storage-trouble")).toBeNull();
  await tap("manual-input");
  expect(get("wind-from-field")).toHaveDisplayValue("190");
  await tap("close", "tab-reef");
  expect(text("reef-boat")).toBe("Möwe 12,4 m · 3 Reffreihen · Rollreffanlage");
  await tap("tab-more", "boats");
  expect(screen.getByText("7,25 m · 1 Reffreihe · ohne Rollreffanlage")).toBeOnTheScreen();
  await tap("back", "connection");
  expect([get("host-field").props.value, get("port-field").props.value]).toEqual([
    "gateway.local",
    "1457",
  ]);
  expect(get("transport-udp")).toBeChecked();
  expect(get("format-n2000gw")).toBeChecked();
});

test("nothing shows before the stores have loaded, and loading writes nothing", async () => {
  await open({ language: "ja" });
  screen.unmount();
  const getItem = jest.mocked(AsyncStorage.getItem);
  const read = getItem.getMockImplementation();
  getItem.mockImplementationOnce(
    (key) => new Promise((done) => setTimeout(() => done(read(key)), 500)),
  );
  jest.mocked(AsyncStorage.setItem).mockClear();
  await launch();
  expect(screen.queryAllByText(/./)).toEqual([]);
  await settle(500);
  expect(text("point-of-sail")).toBe("アビーム");
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test("a drag is written once, and comes back with its tack", async () => {
  await open();
  jest.mocked(AsyncStorage.setItem).mockClear();
  await dragThrough(-100, -120, -140, -160, 180);
  expect(writesTo("wind")).toHaveLength(1);
  await restart();
  expect([text("twa"), text("tack"), find("wind-age")]).toEqual(["180°", "Port tack", null]);
});

test("a wind says how old it is once that is over 30 minutes", async () => {
  await open({ wind: [45, 12], windSetAt: new Date(Date.now() - 29.5 * 60_000).toISOString() });
  expect(find("wind-age")).toBeNull();
  await settle(2 * 60_000);
  expect(text("wind-age")).toContain("31 minutes ago");
  await tap("wind-plus");
  expect(find("wind-age")).toBeNull();
});

test("the unit is remembered", async () => {
  await open({}, "/more");
  await tap("speed-unit-kmh");
  await restart();
  expect(text("tws")).toBe("19 km/h");
});

test("one bad boat does not take the others with it, and is itself kept", async () => {
  const stored = storedFor({
    boats: [{ name: "Sound" }, { lengthM: "long" }, { name: "Also sound" }],
  });
  await launchOn(stored, "/boats");
  expect(text("storage-trouble")).toContain("kept untouched");
  await addBoat("New");
  await restart("/boats");
  expect(screen.getAllByTestId("select-boat")).toHaveLength(3);
  expect(find("storage-trouble")).toBeNull();
  expect(await AsyncStorage.getItem("boats")).toBe(stored.boats);
});

test("one bad setting does not reset the others", async () => {
  await launchOn(storedFor({ language: "fr", speedUnit: "mph" }));
  expect(text("tws")).toBe("10 nd");
});

test.each([
  ["cut short", '{"version":1,"data":{"boats":[{"id"'],
  ["from a newer release", '{"version":2,"data":{"boats":[]}}'],
  ["not an object", "null"],
])("a value that is %s is never overwritten, and new boats are still saved", async (_, boats) => {
  await launchOn({ ...storedFor(), boats }, "/boats");
  await addBoat("After");
  await restart("/boats");
  expect(screen.getByText("After")).toBeOnTheScreen();
  expect(await AsyncStorage.getItem("boats")).toBe(boats);
});

test("after a failed read nothing is written, and the user is told", async () => {
  await open({ boats: [{ name: "Precious" }] });
  const getItem = jest.mocked(AsyncStorage.getItem);
  const read = getItem.getMockImplementation();
  getItem.mockImplementation((key) =>
    key === "boats" ? Promise.reject(new Error("I/O")) : read(key),
  );
  await restart("/boats");
  getItem.mockImplementation(read);
  await tap("dismiss-trouble");
  await addBoat("Lost");
  expect(text("storage-trouble")).toContain("changes are not being saved");
  await restart("/boats");
  expect(screen.getByText("Precious")).toBeOnTheScreen();
});

test("a failed save tells the user, and can be tried again", async () => {
  await open({ boats: [{}] }, "/boats");
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk full"));
  await addBoat("Patient");
  expect(text("storage-trouble")).toContain("could not be saved");
  await tap("retry-save");
  expect(find("storage-trouble")).toBeNull();
  await restart("/boats");
  expect(screen.getByText("Patient")).toBeOnTheScreen();
});
