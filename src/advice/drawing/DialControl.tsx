import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { angleOffBow, pointOfSailAt, windwardSign } from "@/engine";
import { Adjustable } from "@/ui/Adjustable";
import { stepWindAngle } from "@/wind/handWind";
import { useWindValue } from "@/wind/hooks/useWind";

import { DialGrip } from "./DialGrip";

type DialControlProps = { sizePx: number; children: ReactNode };

/** Makes the drawing a control. Screen readers hear the end of a drag, not each degree of it. */
export function DialControl({ sizePx, children }: DialControlProps): ReactElement {
  const { t } = useTranslation();
  const { twaDeg, tack, source } = useWindValue((wind) => wind.movingFrom ?? wind.now);
  const live = source === "live";
  const angle = angleOffBow(twaDeg);
  return (
    <Adjustable
      label={t("trim.dial")}
      valueText={t("trim.dialValue", {
        angle,
        tack: t(`tack.name.${tack}`),
        pointOfSail: t(`pointOfSail.${pointOfSailAt(angle)}`),
      })}
      value={windwardSign(tack) * angle}
      least={-180}
      most={180}
      disabled={live}
      onStep={stepWindAngle}
      style={{ width: sizePx, height: sizePx }}
      testID="wind-dial"
    >
      {children}
      {!live && <DialGrip sizePx={sizePx} />}
    </Adjustable>
  );
}
