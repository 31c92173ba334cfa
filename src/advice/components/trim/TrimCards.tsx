import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NoSettings } from "@/advice/components/NoSettings";
import { settingKey } from "@/advice/controlWords";
import { useAdvice } from "@/advice/hooks/useAdvice";
import { useChanges } from "@/advice/hooks/useChanges";
import { CONTROLS, type Sail, type Trim } from "@/engine";
import { Group } from "@/ui/Group";
import { INSET } from "@/ui/metrics";

import { ChangesCaption } from "./ChangesCaption";
import { ControlRow } from "./ControlRow";
import { Warnings } from "./Warnings";

/** The warnings, then the Main and Genoa cards. */
export function TrimCards({ sideBySide }: { sideBySide: boolean }): ReactElement {
  const { t } = useTranslation();
  const advice = useAdvice();
  const changes = useChanges(advice);
  const { trim, tips, reefs, genoaFurlPct, situation } = advice;

  const card = (sail: Sail, settings: Trim): ReactElement => (
    <View style={sideBySide && styles.half}>
      <Group title={t(`trim.${sail}`)}>
        {CONTROLS[sail].map((control) => (
          <ControlRow
            key={control}
            control={control}
            setting={settingKey(control, settings)}
            genoaFurler={situation.boat.genoaFurler}
            percent={control === "genoa-furl" ? genoaFurlPct : undefined}
            adjustment={changes?.adjustments[control]}
          />
        ))}
      </Group>
    </View>
  );

  return (
    <>
      {!trim && <NoSettings title={t("trim.nothingToTrim")} />}
      <Warnings tips={tips} />
      {changes && <ChangesCaption changes={changes} reefs={reefs} />}
      {trim && (
        <View style={[styles.cards, sideBySide && styles.row]}>
          {card("main", trim)}
          {card("genoa", trim)}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: INSET },
  row: { flexDirection: "row" },
  half: { flex: 1 },
});
