import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { ChevronIcon, InfoIcon, WarningIcon } from "./icons";
import { CARD_RADIUS, GAP } from "./metrics";
import { paletteStyles } from "./paletteStyles";
import { Tappable } from "./Tappable";
import { useAnnouncement } from "./useAnnouncement";

type CalloutProps = {
  title: string;
  text?: string;
  tone?: "caution" | "plain";
  /** Read out by screen readers as it appears. */
  announce?: boolean;
  onPress?: () => void;
  /** Tells screen readers where a press leads. */
  hint?: string;
  testID?: string;
};

export function Callout(props: CalloutProps): ReactElement {
  const { title, text, tone = "caution", announce, onPress, hint, testID } = props;
  const styles = useLook();
  useAnnouncement(announce ? title : undefined);
  const color = tone === "caution" ? "caution" : "ink";
  const style = [styles.notice, styles[tone]];
  const content = (
    <>
      <Glyph icon={tone === "caution" ? WarningIcon : InfoIcon} color={color} />
      <View style={styles.words}>
        <AppText kind="strong" color={color}>
          {title}
        </AppText>
        {text !== undefined && <AppText color={color}>{text}</AppText>}
      </View>
    </>
  );
  const role = announce ? "alert" : undefined;
  if (!onPress) {
    return (
      <View accessible role={role} style={style} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <View role={role}>
      <Tappable onPress={onPress} accessibilityHint={hint} style={style} testID={testID}>
        {content}
        <Glyph icon={ChevronIcon} color={color} size={20} />
      </Tappable>
    </View>
  );
}

const useLook = paletteStyles((palette) => ({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 10,
    padding: GAP,
    paddingVertical: 13,
    borderRadius: CARD_RADIUS,
  },
  caution: { backgroundColor: palette.cautionFill },
  plain: { backgroundColor: palette.card },
  words: { flex: 1, gap: 4 },
}));
