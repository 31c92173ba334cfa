import { setTimeout as realSleep } from "node:timers/promises";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { storedFor, type Scene } from "./stored";

export { screen };

/** Lets promises and store updates land, and moves the fake clock on. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Starts the app through the real router, on whatever the phone's storage holds. */
export async function launch(url = "/") {
  renderRouter("./src/app", { initialUrl: url });
  await settle();
}

export async function launchOn(stored: Record<string, string>, url = "/") {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(stored));
  await launch(url);
}

/** Starts the app past first run. */
export const open = (scene: Scene = {}, url = "/") => launchOn(storedFor(scene), url);

export async function restart(url = "/") {
  screen.unmount();
  await launch(url);
}

export const get = (testID: string) => screen.getByTestId(testID);
export const find = (testID: string) => screen.queryByTestId(testID);
/** For the drawing, which screen readers do not see. */
export const drawn = (testID: string) =>
  screen.queryByTestId(testID, { includeHiddenElements: true });

export function textOf(node): string {
  if (typeof node === "string") return node;
  return node.children.map(textOf).join(node.type === "Text" ? "" : " ");
}

export const text = (testID: string) => textOf(get(testID)).replace(/\s+/g, " ").trim();

export async function tap(...testIDs: string[]) {
  for (const testID of testIDs) {
    fireEvent.press(get(testID));
    await settle();
  }
}

export async function type(field: string, value: string) {
  fireEvent.changeText(get(`${field}-field`), value);
  await settle();
}

export async function enterWind(heading: number, windFrom: number, speed: number | string) {
  await tap("manual-input");
  await type("heading", String(heading));
  await type("wind-from", String(windFrom));
  await type("speed", String(speed));
  await tap("apply");
}

/** One drag along the ring, through the given angles. */
export async function dragThrough(...anglesDeg: number[]) {
  const middle = get("wind-dial").props.style.width / 2;
  const touches = anglesDeg.map((deg) => ({
    x: middle + (middle - 24) * Math.sin((deg * Math.PI) / 180),
    y: middle - (middle - 24) * Math.cos((deg * Math.PI) / 180),
  }));
  const moves = [touches[0], ...touches].map((touch) => ({ state: State.ACTIVE, ...touch }));
  await act(async () => {
    fireGestureHandler(getByGestureTestId("wind-drag"), [
      { state: State.BEGAN, ...touches[0] },
      ...moves,
      { state: State.END, ...touches.at(-1) },
    ]);
  });
  await settle();
}

/** Gives real sockets real time, while the app's clock moves on only a little. */
export async function until(holds: () => unknown, fakeStepMs = 20) {
  for (let tries = 0; tries < 400 && !holds(); tries++) {
    await act(() => realSleep(10));
    await settle(fakeStepMs);
  }
  expect(holds()).toBeTruthy();
}

export const realPause = (ms: number) => act(() => realSleep(ms));
