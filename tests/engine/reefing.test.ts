import { reefOutlook, reefThresholdsKn } from "@/engine";

import { sail, TEN_METRES } from "./sail";

test.each([
  [4, 13],
  [7, 14.5],
  [10, 16],
  [10.1, 16.1],
  [10.6, 16.3],
  [12, 17],
  [14, 18],
  [18, 20],
  [30, 20],
])("a %d m boat takes her first reef at %d kn, and 4 kn later from 110°", (lengthM, kn) => {
  const reefs = (twa, at) => sail(twa, at, { lengthM }).reefs;
  expect([reefs(109, kn - 0.1), reefs(109, kn)]).toEqual([0, 1]);
  expect([reefs(110, kn + 3.9), reefs(110, kn + 4)]).toEqual([0, 1]);
});

test.each([
  [15.9, 0, 0],
  [16, 1, 15],
  [21.9, 1, 15],
  [22, 2, 30],
  [27.9, 2, 30],
  [28, 3, 45],
  [33.9, 3, 45],
  [34, 3, 60],
  [80, 3, 60],
])("%d kn upwind is %d reefs of three and %d%% furled", (kn, reefs, genoaFurlPct) => {
  expect(sail(45, kn, { reefPoints: 3 })).toMatchObject({ reefs, genoaFurlPct });
});

test("22.3 kn against a first reef at 16.3 is two reefs, despite floating point", () => {
  expect(sail(45, 22.3, { lengthM: 10.6 }).reefs).toBe(2);
});

test("the genoa stays full under 16 kn, even on a small boat that has reefed", () => {
  expect(sail(45, 15.9, { lengthM: 7 })).toMatchObject({ reefs: 1, genoaFurlPct: 0 });
});

test("a main without reef points does not keep the genoa full in a gale", () => {
  expect(sail(45, 40, { reefPoints: 0 })).toMatchObject({ reefs: 0, genoaFurlPct: 60 });
});

test("the cap is hit when the wind asks for more reefs than there are", () => {
  expect([27.9, 28].map((kn) => sail(45, kn).situation.capHit)).toEqual([false, true]);
  expect(sail(45, 40).reefs).toBe(2);
});

test("the thresholds end with where the reefs run out", () => {
  expect(reefThresholdsKn(TEN_METRES, "upwind")).toEqual([16, 22, 28]);
  expect(reefThresholdsKn({ ...TEN_METRES, lengthM: 12, reefPoints: 0 }, "downwind")).toEqual([21]);
});

describe("the outlook", () => {
  const outlook = (twa, kn, boat?) => reefOutlook(sail(twa, kn, boat).situation);

  test.each([
    [10, 0, "fullSail", null, 16],
    [18, 1, "reefed", 16, 22],
    [22, 2, "reefed", 22, 28],
    [40, 3, "outOfReefs", 28, null],
  ])("in %d kn upwind is stage %d", (kn, stage, reason, fromKn, nextKn) => {
    expect(outlook(45, kn)).toMatchObject({ stage, reason, fromKn, nextKn, upwind: null });
  });

  test("says when the main cannot be reefed at all", () => {
    expect(outlook(45, 16, { reefPoints: 0 })).toMatchObject({ stage: 1, reason: "noReefPoints" });
  });

  test("downwind gives the count for turning upwind", () => {
    expect(outlook(110, 19)).toMatchObject({ stage: 0, upwind: { reefs: 1 } });
  });

  test("gives the count at 1.4 times the wind", () => {
    expect(outlook(45, 11.3)).toMatchObject({ gustKn: 15.8, gusts: { reefs: 0 } });
    expect(outlook(45, 11.4)).toMatchObject({ gustKn: 16, gusts: { reefs: 1 } });
    expect(outlook(45, 20)).toMatchObject({ gustKn: 28, gusts: { reefs: 2, capHit: true } });
  });
});
