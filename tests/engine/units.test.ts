import { beaufortForce, beaufortRange, enteredKnots, speedFigure, thresholdFigure } from "@/engine";

test.each([
  [12.5, "kn", 12.5],
  [10, "ms", 19.4],
  [25.7, "ms", 50],
  [18.52, "kmh", 10],
  [92, "kmh", 49.7],
])("%d %s is %d kn", (figure, unit, twsKn) =>
  expect(enteredKnots(figure, unit)).toEqual({ twsKn, overLimit: false }),
);

test("Beaufort forces are their mid-points", () => {
  const knots = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map((force) => enteredKnots(force, "bft").twsKn);
  expect(knots).toEqual([0, 2, 5, 8.5, 13.5, 19, 24.5, 30.5, 37, 44]);
});

test.each([
  [26, "ms"],
  [50, "ms"],
  [10, "bft"],
  [12, "bft"],
])("%d %s is held at 50 kn, and marked", (figure, unit) => {
  expect(enteredKnots(figure, unit)).toEqual({ twsKn: 50, overLimit: true });
});

test.each([
  [0.4, 0],
  [1, 1],
  [10, 3],
  [11, 4],
  [16.4, 4],
  [16.5, 5],
  [33, 7],
  [34, 8],
  [63, 11],
  [80, 12],
])("%d kn is force %d", (kn, force) =>
  expect([beaufortForce(kn), speedFigure(kn, "bft")]).toEqual([force, force]),
);

test("forces have their ranges", () => {
  expect([beaufortRange(4), beaufortRange(12)]).toEqual([
    { fromKn: 11, toKn: 16 },
    { fromKn: 64, toKn: null },
  ]);
});

test.each([
  [16, "ms", 8.3],
  [22, "ms", 11.3],
  [16, "kmh", 30],
  [20, "kmh", 37],
  [16.3, "kn", 16.3],
])("a threshold of %d kn shows in %s as %d", (kn, unit, figure) =>
  expect(thresholdFigure(kn, unit)).toBe(figure),
);

test("a speed is rounded plainly, but never across a threshold", () => {
  expect(speedFigure(10, "ms", [16])).toBe(5.1);
  expect(speedFigure(16, "ms")).toBe(8.2);
  expect(speedFigure(16, "ms", [16])).toBe(8.3);
  expect(speedFigure(19.8, "kmh", [20])).toBe(36);
});
