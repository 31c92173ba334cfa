import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

/** The tab bar already keeps clear of the bottom edge. */
const EDGES = ["top", "left", "right"] as const;

export function TabPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView edges={EDGES} style={styles.fill}>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
