import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePresentSpeed } from "@/advice/hooks/usePresentSpeed";
import { useSettings } from "@/settings/settingsStore";
import { AppText } from "@/ui/AppText";
import { useTextScale } from "@/ui/textSize";

/** Above this text scale, three figures no longer fit side by side on a phone. */
const STACK_FROM_SCALE = 1.15;

type ReadingProps = { label: string; figure: string; unit?: string; testID: string };

function Reading({ label, figure, unit, testID }: ReadingProps): ReactElement {
  const stacked = useTextScale() > STACK_FROM_SCALE;
  return (
    <View
      accessible
      style={stacked ? styles.line : [styles.column, unit !== undefined && styles.wide]}
    >
      <AppText kind="reading" testID={testID} style={styles.figure}>
        {figure}
        {unit !== undefined && (
          <AppText kind={stacked ? "smallStrong" : "scale"}>{` ${unit}`}</AppText>
        )}
      </AppText>
      <AppText kind="small" color="inkSoft">
        {label}
      </AppText>
    </View>
  );
}

function SpeedReading(): ReactElement {
  const { t } = useTranslation();
  const { figure } = usePresentSpeed();
  const unit = t(`units.symbol.${useSettings().speedUnit}`);
  return <Reading label={t("trim.wind")} figure={figure} unit={unit} testID="tws" />;
}

export function Readings({ angleDeg, reefs }: { angleDeg: number; reefs: number }): ReactElement {
  const { t } = useTranslation();
  const stacked = useTextScale() > STACK_FROM_SCALE;
  return (
    <View style={stacked ? null : styles.row}>
      <Reading label={t("trim.twa")} figure={`${angleDeg}°`} testID="twa" />
      <SpeedReading />
      <Reading label={t("trim.reefs")} figure={String(reefs)} testID="reefs" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  wide: { flex: 1.5 },
  line: { flexDirection: "row-reverse", alignItems: "center", justifyContent: "space-between" },
  figure: { flexShrink: 0 },
});
