import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdviceValue } from "@/advice/hooks/useAdvice";
import { usePresentSpeed } from "@/advice/hooks/usePresentSpeed";
import { angleOffBow } from "@/engine";
import { useSettings } from "@/settings/settingsStore";
import { AppText } from "@/ui/AppText";
import { OWN_LAYOUT } from "@/ui/ownLayout";
import { useTextScale } from "@/ui/textSize";
import { useWindValue } from "@/wind/hooks/useWind";

/** Above this text scale, three figures no longer fit side by side on a phone. */
const STACK_FROM_SCALE = 1.15;

/** As wide as the widest angle, and blank: figure spaces. */
const ROOM_FOR_ANGLE = "\u2007".repeat(4);

const useStacked = (): boolean => useTextScale() > STACK_FROM_SCALE;

type ReadingProps = { label: string; wide?: boolean; children: ReactNode };

function Reading({ label, wide, children }: ReadingProps): ReactElement {
  return (
    <View accessible style={useStacked() ? styles.line : [styles.column, wide && styles.wide]}>
      {children}
      <AppText kind="small" color="inkSoft">
        {label}
      </AppText>
    </View>
  );
}

function AngleFigure({ stacked }: { stacked: boolean }): ReactElement {
  const angleDeg = useWindValue((wind) => angleOffBow(wind.now.twaDeg));
  return (
    <AppText kind="reading" style={[styles.angle, stacked && styles.right]} testID="twa">
      {`${angleDeg}°`}
    </AppText>
  );
}

function SpeedFigure(): ReactElement {
  const { t } = useTranslation();
  const { figure } = usePresentSpeed();
  const unit = t(`units.symbol.${useSettings().speedUnit}`);
  return (
    <AppText kind="reading" style={styles.figure} testID="tws">
      {figure}
      <AppText kind={useStacked() ? "smallStrong" : "scale"}>{` ${unit}`}</AppText>
    </AppText>
  );
}

export function Readings(): ReactElement {
  const { t } = useTranslation();
  const stacked = useStacked();
  const reefs = useAdviceValue((advice) => advice.reefs);
  return (
    <View style={stacked ? null : styles.row}>
      <Reading label={t("trim.twa")}>
        {/* The angle changes on every frame of a drag, so it floats over a box that does not. */}
        <View>
          <AppText aria-hidden kind="reading" style={styles.figure}>
            {ROOM_FOR_ANGLE}
          </AppText>
          <AngleFigure stacked={stacked} />
        </View>
      </Reading>
      <Reading wide label={t("trim.wind")}>
        <SpeedFigure />
      </Reading>
      <Reading label={t("trim.reefs")}>
        <AppText kind="reading" style={styles.figure} testID="reefs">
          {reefs}
        </AppText>
      </Reading>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center" },
  wide: { flex: 1.5 },
  line: { flexDirection: "row-reverse", alignItems: "center", justifyContent: "space-between" },
  figure: { flexShrink: 0 },
  angle: { ...StyleSheet.absoluteFill, ...OWN_LAYOUT, textAlign: "center" },
  right: { textAlign: "right" },
});
