import { router, useFocusEffect } from "expo-router";

function goHome(): void {
  router.dismissTo("/");
}

/** Leads back to Trim from a link that has nothing to show. A redirect would open a second Trim. */
export function GoHome(): null {
  useFocusEffect(goHome);
  return null;
}
