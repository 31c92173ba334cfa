import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { proxy, subscribe } from "valtio/vanilla";

const FORMAT_VERSION = 1;

const Envelope = v.object({
  version: v.literal(FORMAT_VERSION),
  data: v.record(v.string(), v.unknown()),
});

export type StorageTrouble = "unreadable" | "readFailed" | "saveFailed";

export const storageState = proxy<{ trouble: StorageTrouble | null }>({ trouble: null });

export type StoredFields<T> = { readonly [K in keyof T]: v.GenericSchema<unknown, T[K]> };

export type Shelf<T extends object> = {
  readonly key: string;
  readonly state: T;
  readonly fields: StoredFields<T>;
  readonly defaults: () => T;
};

const unsubscribes = new Map<string, () => void>();
const failedSaves = new Map<string, () => Promise<void>>();

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Takes every field, and every item of a list, that is sound. */
function salvage<T>(text: string, fields: StoredFields<T>): { found: Partial<T>; whole: boolean } {
  const envelope = v.safeParse(Envelope, parseJson(text));
  const found: Partial<T> = {};
  if (!envelope.success) return { found, whole: false };

  let whole = true;
  for (const name of Object.keys(fields) as (keyof T & string)[]) {
    const stored = envelope.output.data[name];
    let field = v.safeParse(fields[name], stored);
    whole &&= field.success;
    if (!field.success && Array.isArray(stored)) {
      const sound = stored.filter((item) => v.is(fields[name], [item]));
      field = v.safeParse(fields[name], sound);
    }
    if (field.success) found[name] = field.output;
  }
  return { found, whole };
}

/**
 * A value that is damaged, or comes from a newer release, stays where it is for good. The store
 * moves on to the next key (`boats`, `boats.1`, ...) with whatever could be salvaged.
 */
async function findSlot<T extends object>(
  shelf: Shelf<T>,
): Promise<{ slot: string; found: Partial<T>; damaged: boolean }> {
  let found: Partial<T> = {};
  for (let skipped = 0; ; skipped++) {
    const slot = skipped === 0 ? shelf.key : `${shelf.key}.${skipped}`;
    const text = await AsyncStorage.getItem(slot);
    if (text === null) return { slot, found, damaged: skipped > 0 };
    const read = salvage(text, shelf.fields);
    found = { ...found, ...read.found };
    if (read.whole) return { slot, found, damaged: false };
  }
}

async function saveTo(slot: string, state: object): Promise<void> {
  try {
    await AsyncStorage.setItem(slot, JSON.stringify({ version: FORMAT_VERSION, data: state }));
    failedSaves.delete(slot);
    if (failedSaves.size === 0 && storageState.trouble === "saveFailed") dismissTrouble();
  } catch {
    failedSaves.set(slot, () => saveTo(slot, state));
    storageState.trouble = "saveFailed";
  }
}

/** Fills a store from the phone, then saves each later change. It never rejects. */
export async function loadAndKeep<T extends object>(shelf: Shelf<T>): Promise<void> {
  unsubscribes.get(shelf.key)?.();
  const opened = await findSlot(shelf).catch(() => null);
  const found = opened?.found ?? {};
  // Defaults may take work, such as asking for the device's languages, so only a gap calls for them.
  const complete = Object.keys(shelf.fields).every((name) => name in found);
  Object.assign(shelf.state, complete ? null : shelf.defaults(), found);

  // What could not be read may still be there, so nothing is written over it.
  const reportUnsaved = (): void => {
    storageState.trouble = "readFailed";
  };
  if (!opened) reportUnsaved();
  else if (opened.damaged) storageState.trouble ??= "unreadable";
  const onChange = opened ? (): void => void saveTo(opened.slot, shelf.state) : reportUnsaved;
  unsubscribes.set(shelf.key, subscribe(shelf.state, onChange));
}

export function retryFailedSaves(): void {
  for (const save of failedSaves.values()) void save();
}

export function dismissTrouble(): void {
  storageState.trouble = null;
}

/** An instant, as `Date.toISOString` writes it. */
export const StoredTime = v.pipe(v.string(), v.isoTimestamp());
