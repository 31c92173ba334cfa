import { adjustmentsBetween } from "@/engine";

import { sail } from "./sail";

const between = (from, to, boat?) => adjustmentsBetween(sail(...from, boat), sail(...to, boat));

test("as it builds from 8 to 22 kn on a beat, everything flattens", () => {
  expect(between([45, 8], [45, 22])).toEqual({
    "main-traveller": "down",
    "main-outhaul": "pull",
    "main-cunningham": "pull",
    "main-backstay": "pull",
    "genoa-sheet": "pull",
    "genoa-leadCar": "forward",
    "genoa-halyard": "pull",
    "genoa-furl": "rollIn",
  });
});

test("as it drops again, everything goes back", () => {
  expect(between([45, 22], [45, 8])).toMatchObject({
    "main-traveller": "up",
    "main-outhaul": "ease",
    "genoa-leadCar": "aft",
    "genoa-furl": "unroll",
  });
});

test("bearing away eases the sheets, firms the vang and rigs the preventer", () => {
  expect(between([45, 11], [145, 11])).toMatchObject({
    "main-sheet": "ease",
    "genoa-sheet": "ease",
    "main-vang": "pull",
    "main-preventer": "rig",
  });
  expect(between([145, 11], [-90, 11])["main-preventer"]).toBe("release");
});

test("a tack takes the genoa across, and the traveller unless it is centred", () => {
  expect(between([45, 11], [-45, 11])).toEqual({ "genoa-sheet": "otherSide" });
  expect(between([45, 14], [-45, 14])).toEqual({
    "genoa-sheet": "otherSide",
    "main-traveller": "otherSide",
  });
});

test("a gybe takes the preventer across", () => {
  expect(between([160, 11], [-160, 11])["main-preventer"]).toBe("otherSide");
});

test("goose-winging takes the genoa across, unless a gybe has already left it there", () => {
  expect(between([160, 11], [170, 11])).toEqual({ "genoa-sheet": "otherSide" });
  expect(between([160, 11], [-170, 11])["genoa-sheet"]).toBe("ease");
});

test("without a furler the headsail is changed", () => {
  expect(between([45, 15], [45, 16], { genoaFurler: false })).toEqual(
    expect.objectContaining({ "genoa-furl": "changeDown" }),
  );
  expect(between([45, 16], [45, 15], { genoaFurler: false })["genoa-furl"]).toBe("changeUp");
});

test.each([true, false])(
  "bearing away in the same wind marks no more sail (furler: %p)",
  (genoaFurler) => {
    expect(between([45, 22], [120, 22], { genoaFurler })).not.toHaveProperty(["genoa-furl"]);
  },
);

test("nothing is marked into or out of irons", () => {
  expect([between([10, 8], [90, 20]), between([90, 20], [10, 8])]).toEqual([{}, {}]);
});
