import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Changes } from "@/advice/hooks/useChanges";
import { useReefThresholdsKn } from "@/boats/hooks/useReefThresholdsKn";
import { angleOffBow } from "@/engine";
import { useSpeedWords } from "@/settings/hooks/useSpeedWords";
import { AppText } from "@/ui/AppText";

/** Says which wind the marks start from, since the app cannot know how the sails are really set. */
export function ChangesCaption({ changes }: { changes: Changes }): ReactElement {
  const { t } = useTranslation();
  const words = useSpeedWords();
  const thresholdsKn = useReefThresholdsKn();
  const { since, newTack, reefs, adjustments } = changes;
  return (
    <View testID="changes">
      {reefs.from !== reefs.to && (
        <AppText kind="smallStrong" color="action">
          {t("trim.reefsChanged", reefs)}
        </AppText>
      )}
      {Object.keys(adjustments).length > 0 && (
        <AppText kind="small" color="inkSoft">
          {t(newTack ? "trim.changedSinceOtherTack" : "trim.changedSince", {
            angle: angleOffBow(since.twaDeg),
            speed: words.speed(since, thresholdsKn),
          })}
        </AppText>
      )}
    </View>
  );
}
