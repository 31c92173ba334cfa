import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={styles.share}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  share: { flexGrow: 1, maxWidth: "100%" },
});
