import { readBearing, readSpeed } from "@/wind/windEntry";

test.each([
  ["090", 90],
  [" 90 ", 90],
  ["90°", 90],
  ["10⁰", 10],
  ["90 º", 90],
  ["１２", 12],
  ["　４５度", 45],
  ["0", 0],
  ["-0", 0],
  ["359", 359],
  ["90,0", 90],
])("the bearing %j is %d", (text, value) => expect(readBearing(text)).toEqual({ value }));

test.each([
  ["", "bearingEmpty"],
  ["360", "bearingNorth"],
  ["400", "bearingRange"],
  ["-5", "bearingRange"],
  ["12.5", "bearingNotWhole"],
  ["1,000", "bearingNotWhole"],
  ["1e2", "bearingNotNumber"],
  ["0x10", "bearingNotNumber"],
  ["12.5.1", "bearingNotNumber"],
  ["12 abc", "bearingNotNumber"],
  ["1 2", "bearingNotNumber"],
  ["9²", "bearingNotNumber"],
  ["NE", "bearingNotNumber"],
])("the bearing %j is refused as %s", (text, error) =>
  expect(readBearing(text)).toEqual({ error }),
);

test.each([
  ["12,5", "kn", 12.5],
  ["12.5", "kn", 12.5],
  ["１２．５", "kn", 12.5],
  [",5", "kn", 0.5],
  ["12 KTS", "kn", 12],
  ["50", "kn", 50],
  ["10m/s", "ms", 19.4],
  ["92", "kmh", 49.7],
  ["5", "bft", 19],
])("the speed %j in %s is %d kn", (text, unit, twsKn) =>
  expect(readSpeed(text, unit)).toEqual({ value: { twsKn, overLimit: false } }),
);

test.each([
  [" ", "kn", "speedEmpty"],
  ["50.1", "kn", "speedRange"],
  ["-5", "kn", "speedRange"],
  ["51", "ms", "speedRange"],
  ["93", "kmh", "speedRange"],
  ["13", "bft", "speedRange"],
  ["4.5", "bft", "speedNotWhole"],
  ["12 m/s", "kn", "speedOtherUnit"],
  ["12-15", "kn", "speedNotNumber"],
  ["12 abc", "kn", "speedNotNumber"],
  [".", "kn", "speedNotNumber"],
])("the speed %j in %s is refused as %s", (text, unit, error) =>
  expect(readSpeed(text, unit)).toEqual({ error }),
);

test("a pasted megabyte is refused", () => {
  expect(readSpeed("1".repeat(1e6), "kn")).toEqual({ error: "speedNotNumber" });
});
