import { readTypedNumber, type Entry } from "@/i18n/typedNumber";

const MOST_NAME_CHARACTERS = 40;
export const SHORTEST_M = 4;
export const LONGEST_M = 30;

const METRES_PER_FOOT = 0.3048;

const METRES = /^(m|mt|mts|meters?|m[eè]tres?|metr[oi]s?|メートル)?$/;
const FEET = /^(ft|feet|foot|['’′]|fuß|pieds|pies|pés|piedi|フィート)$/;
const UNSEEN = /[\s\u200B-\u200F\u2060]/g;

export function readName(text: string): Entry<string, "nameEmpty" | "nameTooLong"> {
  const name = text.trim();
  if (name.replace(UNSEEN, "") === "") return { error: "nameEmpty" };
  // Counted in code points, so that an emoji or a rare kanji is one character.
  const tooLong =
    name.length > MOST_NAME_CHARACTERS * 4 || [...name.normalize()].length > MOST_NAME_CHARACTERS;
  return tooLong ? { error: "nameTooLong" } : { value: name };
}

export function readLength(
  text: string,
): Entry<number, "lengthNotNumber" | "lengthInFeet" | "lengthRange"> {
  const typed = readTypedNumber(text);
  if (typed && FEET.test(typed.suffix)) return { error: "lengthInFeet" };
  if (!typed || !METRES.test(typed.suffix)) return { error: "lengthNotNumber" };
  if (typed.value < SHORTEST_M || typed.value > LONGEST_M) return { error: "lengthRange" };
  return { value: Math.round(typed.value * 100) / 100 };
}

export function lengthInFeet(lengthM: number): number {
  return Math.round((lengthM / METRES_PER_FOOT) * 10) / 10;
}

export function lengthInMetres(feet: number): number {
  return Math.round(feet * METRES_PER_FOOT * 10) / 10;
}
