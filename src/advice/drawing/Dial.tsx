import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useAdvice } from "@/advice/hooks/useAdvice";
import { estimateApparentWind, windwardSign } from "@/engine";
import { Adjustable } from "@/ui/Adjustable";
import { TARGET } from "@/ui/metrics";
import { stepWindAngle } from "@/wind/handWind";
import { useWind } from "@/wind/hooks/useWind";

import { DialFace } from "./DialFace";
import { DialGrip } from "./DialGrip";
import { RING } from "./geometry";
import { Hull } from "./Hull";
import { Rig } from "./Rig";
import { planRig } from "./rigPlan";
import { WindHandle } from "./WindHandle";
import { ApparentArrow, BandMark } from "./WindMarks";

/** The handle rides on the ring and has to stay inside the square. */
const ringPxOf = (sizePx: number): number => (sizePx - TARGET) / 2;

function Layer({ sizePx, children }: { sizePx: number; children: ReactNode }): ReactElement {
  const half = (RING * sizePx) / 2 / ringPxOf(sizePx);
  return (
    <Svg
      width={sizePx}
      height={sizePx}
      viewBox={`${-half} ${-half} ${2 * half} ${2 * half}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}

/** A layer of its own, so that a drag does not redraw it. */
function StillLayer({ sizePx }: { sizePx: number }): ReactElement {
  return (
    <Layer sizePx={sizePx}>
      <DialFace />
      <Hull />
    </Layer>
  );
}

/** The boat, bow up, with her sails as advised and the wind on a ring around her. */
export function Dial({ sizePx }: { sizePx: number }): ReactElement {
  const { t } = useTranslation();
  const wind = useWind();
  const advice = useAdvice();
  const { tack, pointOfSail, situation } = advice;
  const live = wind.source === "live";
  const twaDeg = windwardSign(tack) * situation.angleDeg;
  const awaDeg = wind.awaDeg ?? estimateApparentWind(wind, situation.boat).awaDeg;
  const names = { tack: t(`tack.name.${tack}`), pointOfSail: t(`pointOfSail.${pointOfSail}`) };
  return (
    <Adjustable
      label={t("trim.dial")}
      valueText={t("trim.dialValue", { angle: situation.angleDeg, ...names })}
      value={twaDeg}
      least={-180}
      most={180}
      disabled={live}
      onStep={stepWindAngle}
      style={{ width: sizePx, height: sizePx }}
      testID="wind-dial"
    >
      <View aria-hidden style={styles.picture}>
        <StillLayer sizePx={sizePx} />
        <Layer sizePx={sizePx}>
          <BandMark pointOfSail={pointOfSail} tack={tack} />
          <ApparentArrow awaDeg={awaDeg} />
          <Rig plan={planRig(advice)} boomTestID="boom" />
        </Layer>
        <WindHandle twaDeg={twaDeg} tack={tack} ringPx={ringPxOf(sizePx)} />
      </View>
      {!live && <DialGrip sizePx={sizePx} />}
    </Adjustable>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
