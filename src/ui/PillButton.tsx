import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { AppText } from "./AppText";
import { TARGET } from "./metrics";
import { usePalette, type ColorRole } from "./palette";
import { paletteStyles } from "./paletteStyles";
import { Tappable } from "./Tappable";

const LABEL_COLORS = {
  filled: "onFill",
  outlined: "action",
  caution: "caution",
  off: "inkSoft",
} as const satisfies Record<string, ColorRole>;

type PillButtonProps = {
  label: string;
  onPress: () => void;
  look?: "filled" | "outlined" | "caution";
  disabled?: boolean;
  busy?: boolean;
  testID?: string;
};

export function PillButton(props: PillButtonProps): ReactElement {
  const { label, onPress, look = "filled", disabled = false, busy = false, testID } = props;
  const styles = useLook();
  const palette = usePalette();
  const off = disabled || busy;
  const shown = off ? "off" : look;
  return (
    <Tappable
      onPress={onPress}
      disabled={off}
      aria-busy={busy}
      testID={testID}
      style={[styles.pill, styles[shown]]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette.inkSoft} />}
      <AppText kind="strong" color={LABEL_COLORS[shown]} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useLook = paletteStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: TARGET / 2,
    borderWidth: 1.5,
  },
  filled: { backgroundColor: palette.action, borderColor: palette.action },
  outlined: { borderColor: palette.action },
  caution: { backgroundColor: palette.cautionFill, borderColor: palette.caution },
  off: { borderColor: palette.outline, borderStyle: "dashed" },
  label: { textAlign: "center" },
}));
