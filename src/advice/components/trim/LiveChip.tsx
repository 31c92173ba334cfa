import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Glyph } from "@/ui/Glyph";
import { LiveIcon } from "@/ui/icons";
import { paletteStyles } from "@/ui/paletteStyles";
import { Tappable } from "@/ui/Tappable";

export function LiveChip(): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  return (
    <Tappable
      onPress={() => router.navigate("/connection")}
      style={styles.target}
      testID="live-chip"
    >
      <View style={styles.chip}>
        <Glyph icon={LiveIcon} color="onFill" size={18} />
        <AppText kind="smallStrong" color="onFill">
          {t("link.live")}
        </AppText>
      </View>
    </Tappable>
  );
}

const useLook = paletteStyles((palette) => ({
  target: { alignSelf: "center", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: 24,
    backgroundColor: palette.action,
  },
}));
