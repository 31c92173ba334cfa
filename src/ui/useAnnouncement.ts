import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { ShownContext } from "./TabScene";

/** Has a screen reader speak a text as it appears. On a phone the role "alert" alone does not. */
export function useAnnouncement(text: string | undefined): void {
  const shown = useContext(ShownContext);
  useEffect(() => {
    if (shown && text) AccessibilityInfo.announceForAccessibility(text);
  }, [shown, text]);
}
