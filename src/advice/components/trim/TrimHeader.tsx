import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAdvice } from "@/advice/hooks/useAdvice";
import { useLiveness } from "@/advice/hooks/useLiveness";

import { CourseHeading } from "./CourseHeading";
import { LiveChip } from "./LiveChip";
import { Readings } from "./Readings";

/** All that stands above the dial. Its height never changes with the wind. */
export function TrimHeader(): ReactElement {
  const { pointOfSail, tack, reefs, situation } = useAdvice();
  const live = useLiveness() === "live";
  return (
    <View style={styles.header}>
      {live && <LiveChip />}
      <CourseHeading pointOfSail={pointOfSail} tack={tack} />
      <Readings angleDeg={situation.angleDeg} reefs={reefs} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 2 } });
