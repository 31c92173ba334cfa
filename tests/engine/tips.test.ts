import { mayFeather, topWarnings } from "@/engine";

import { sail } from "./sail";

const NO_FURLER = { genoaFurler: false };

test.each([
  ["storm", [[90, 48]], [[90, 47.9]]],
  [
    "gale",
    [
      [90, 34],
      [90, 47.9],
    ],
    [
      [90, 33.9],
      [90, 48],
    ],
  ],
  [
    "nearGale",
    [
      [90, 28],
      [90, 33.9],
    ],
    [
      [90, 27.9],
      [90, 34],
    ],
  ],
  ["noWind", [[90, 2.9]], [[90, 3]]],
  [
    "stayInPort",
    [
      [45, 28],
      [45, 16, { reefPoints: 0 }],
    ],
    [
      [45, 27.9],
      [110, 31.9],
    ],
  ],
  [
    "gybe",
    [
      [170, 10],
      [-170, 10],
    ],
    [[169, 10]],
  ],
  ["preventer", [[141, 10]], [[140, 10]]],
  [
    "turningUp",
    [[110, 16]],
    [
      [109, 16],
      [110, 15.9],
    ],
  ],
  [
    "heel",
    [
      [45, 16],
      [110, 20],
    ],
    [
      [45, 15.9],
      [110, 19.9],
    ],
  ],
  [
    "strongWind",
    [
      [90, 22],
      [90, 27.9],
    ],
    [
      [90, 21.9],
      [90, 28],
    ],
  ],
  [
    "changeHeadsail",
    [[45, 16, NO_FURLER]],
    [
      [45, 15.9, NO_FURLER],
      [45, 16],
    ],
  ],
  [
    "lastReef",
    [
      [45, 22],
      [45, 27.9],
    ],
    [
      [45, 21.9],
      [45, 28],
      [45, 10, { reefPoints: 0 }],
    ],
  ],
  [
    "stormJib",
    [[45, 28]],
    [
      [45, 27.9],
      [45, 28, NO_FURLER],
    ],
  ],
  ["inIrons", [[34, 10]], [[35, 10]]],
  [
    "reefSoon",
    [
      [45, 14],
      [45, 20],
      [45, 14.3, { lengthM: 10.6 }],
    ],
    [
      [45, 13.9],
      [45, 16],
      [45, 27],
    ],
  ],
  ["gooseWing", [[151, 10]], [[150, 10]]],
  [
    "gennaker",
    [
      [110, 3],
      [180, 9.9],
    ],
    [
      [109, 5],
      [110, 2.9],
      [110, 10],
    ],
  ],
  ["lightAir", [[90, 5.9]], [[90, 6]]],
  [
    "lookout",
    [
      [0, 0],
      [180, 50],
    ],
    [],
  ],
])("%s shows at %j and not at %j", (id, at, notAt) => {
  for (const wind of at) expect(sail(...wind).tipIds).toContain(id);
  for (const wind of notAt) expect(sail(...wind).tipIds).not.toContain(id);
});

test("tips come most urgent first", () => {
  expect(sail(175, 40).tipIds).toEqual([
    "gale",
    "stayInPort",
    "gybe",
    "preventer",
    "turningUp",
    "heel",
    "stormJib",
    "gooseWing",
    "lookout",
  ]);
});

test.each([
  ["gybe", 175, 25.9, "gybe"],
  ["gybe", 175, 26, "gybeHeavy"],
  ["turningUp", 120, 17, "turningUpReef"],
  ["turningUp", 120, 21, "turningUp"],
  ["turningUp", 120, 28, "turningUpTooMuch"],
  ["heel", 109, 21, "heel"],
  ["heel", 110, 21, "heelDownwind"],
  ["gooseWing", 164, 10, "gooseWingPole"],
  ["gooseWing", 165, 10, "gooseWing"],
  ["gooseWing", 160, 26, "gooseWingHeavy"],
])("%s at %d° in %d kn is worded as %s", (id, twa, kn, wording) => {
  expect(sail(twa, kn).tips.find((tip) => tip.id === id).wording).toBe(wording);
});

test("Trim's warnings are the first three, and no hints", () => {
  const warnings = (twa, kn) => topWarnings(sail(twa, kn).tips).map((tip) => tip.id);
  expect(warnings(175, 40)).toEqual(["gale", "stayInPort", "gybe"]);
  expect(warnings(120, 5)).toEqual([]);
});

test("a lifting inside telltale may shed a gust only close-hauled and overpowered", () => {
  const may = (state, twa, kn) => mayFeather(state, sail(twa, kn).situation);
  expect(may("insideLifting", 45, 16)).toBe(true);
  expect([
    may("insideLifting", 45, 15),
    may("insideLifting", 60, 16),
    may("outsideLifting", 45, 16),
  ]).toEqual([false, false, false]);
});
