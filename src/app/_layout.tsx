import { Stack, type NativeStackNavigationOptions } from "expo-router";
import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { loadStores } from "@/launch";
import { CrashScreen } from "@/more/components/CrashScreen";
import { FirstRun } from "@/more/components/FirstRun";
import { StorageNotice } from "@/more/components/StorageNotice";
import { watchEntitlement } from "@/pro/proStore";
import { settingsState } from "@/settings/settingsStore";
import { AppTheme } from "@/ui/AppTheme";

// This has to run before the first render, or the splash gives way to an empty screen.
void preventAutoHideAsync();

// Already so on a phone. In a browser it stops hidden tabs from being painted on every frame.
if (Platform.OS === "web") enableScreens();

export const unstable_settings = {
  // A screen that is opened by a link still has the tabs behind it.
  anchor: "(tabs)",
  screenErrorBoundary: CrashScreen,
};

const SHEET: NativeStackNavigationOptions = {
  presentation: "formSheet",
  sheetAllowedDetents: [0.9],
  sheetGrabberVisible: true,
};

export default function AppRoot(): ReactElement {
  const [phase, setPhase] = useState<"loading" | "firstRun" | "ready">("loading");
  const loaded = phase !== "loading";

  useEffect(() => {
    void loadStores().then(() => setPhase(settingsState.disclaimerAccepted ? "ready" : "firstRun"));
  }, []);
  useEffect(() => {
    if (!loaded) return;
    hideSplash();
    return watchEntitlement();
  }, [loaded]);

  return (
    <AppTheme>
      {loaded && <StorageNotice />}
      {phase === "firstRun" && <FirstRun onDone={() => setPhase("ready")} />}
      {phase === "ready" && (
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="tack" options={SHEET} />
          <Stack.Screen name="control/[id]" options={SHEET} />
          <Stack.Screen name="reef-steps" options={SHEET} />
        </Stack>
      )}
    </AppTheme>
  );
}
