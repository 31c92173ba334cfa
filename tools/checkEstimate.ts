// Compares the apparent-wind estimate with a CSV of speed tables. docs/trim.md names the columns.
import { readFileSync } from "node:fs";

import { DEFAULT_BOAT, estimateApparentWind } from "@/engine";

import { percentile } from "./bench/figures";

const file = process.argv[2];
if (!file) throw new Error("Usage: npx tsx tools/checkEstimate.ts tables.csv");

const errorsDeg = readFileSync(file, "utf8")
  .trim()
  .split("\n")
  .slice(1)
  .map((row) => {
    // Counted from the end, since a boat's type may hold a comma.
    const [lengthM = NaN, twsKn = NaN, twaDeg = NaN, , awaDeg = NaN] = row
      .split(",")
      .slice(-6)
      .map(Number);
    return Math.abs(
      estimateApparentWind({ twaDeg, twsKn }, { ...DEFAULT_BOAT, lengthM }).awaDeg - awaDeg,
    );
  });

const meanDeg = errorsDeg.reduce((sum, error) => sum + error) / errorsDeg.length;
console.log(
  `${errorsDeg.length} rows: mean ${meanDeg.toFixed(1)}°, 95% within ${percentile(errorsDeg, 0.95).toFixed(1)}°`,
);
