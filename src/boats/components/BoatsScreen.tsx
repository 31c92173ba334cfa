import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useActiveBoat, useBoats } from "@/boats/hooks/useBoats";
import { Group } from "@/ui/Group";
import { LeaveButton } from "@/ui/LeaveButton";
import { GAP, INSET } from "@/ui/metrics";
import { Passage } from "@/ui/Passage";
import { PillButton } from "@/ui/PillButton";
import { columnStyle } from "@/ui/Scroller";
import { TitleBar } from "@/ui/TitleBar";

import { BoatRow } from "./BoatRow";

export function BoatsScreen(): ReactElement {
  const { t } = useTranslation();
  const boats = useBoats();
  const activeId = useActiveBoat()?.id;
  const header = (
    <>
      <TitleBar title={t("boats.title")} before={<LeaveButton way="back" />} />
      {boats.length === 0 && (
        <Group testID="no-boats">
          <Passage title={t("boats.empty")} text={t("boats.emptyHint")} />
        </Group>
      )}
      <PillButton
        label={t("boats.add")}
        onPress={() => router.navigate("/boats/new")}
        testID="add-boat"
      />
    </>
  );
  return (
    <SafeAreaView style={styles.fill}>
      <FlatList
        data={boats}
        extraData={activeId}
        renderItem={({ item }) => <BoatRow boat={item} active={item.id === activeId} />}
        initialNumToRender={8}
        windowSize={5}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={[columnStyle, styles.list]}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: INSET, paddingBottom: INSET - GAP },
  list: { gap: GAP },
});
