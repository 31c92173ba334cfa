import { StyleSheet } from "react-native";

import { usePalette, type Colorway } from "./palette";

/** Turns styles that need colours into a hook. Each palette's sheet is built once for the app. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Colorway) => T,
): () => T {
  const sheets = new WeakMap<Colorway, T>();
  const sheetFor = (palette: Colorway): T => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useLook(): T {
    return sheetFor(usePalette());
  };
}
