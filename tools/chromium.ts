import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import type { LaunchOptions } from "@playwright/test";

function onPath(name: string): string | undefined {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return folders.map((folder) => join(folder, name)).find((file) => existsSync(file));
}

/** The Chromium named by CHROMIUM, or the one on the PATH, or else Playwright's own. */
export const CHROMIUM_LAUNCH: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath("chromium") ?? onPath("chromium-browser"),
  args: ["--disable-background-networking", "--disable-component-update", "--disable-quic"],
};
