import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** A light tap under the finger. A phone that cannot give one stays still. */
export function hapticTick(): void {
  if (Platform.OS === "web") return;
  // On Android only this call works without the VIBRATE permission.
  const given =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  given.catch(() => {});
}
