import * as fc from "fast-check";

export const anyBoat = fc.record({
  lengthM: fc.integer({ min: 400, max: 3000 }).map((cm) => cm / 100),
  reefPoints: fc.constantFrom(0, 1, 2, 3),
  genoaFurler: fc.boolean(),
});

export const anySpeed = fc.double({ min: 0, max: 80, noNaN: true }).chain((kn) =>
  fc.oneof(
    fc.constant(kn),
    fc.integer({ min: 0, max: 5000 }).map((hundredths) => hundredths / 100),
  ),
);

export const anyAngle = fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10);

export const anyWind = fc.record({ twaDeg: anyAngle, twsKn: anySpeed });
