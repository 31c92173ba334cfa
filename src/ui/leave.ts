import { router } from "expo-router";

/** Goes back, or home when the screen was opened by a link and there is nothing behind it. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
