import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, useWindowDimensions, View, type ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { LeaveButton } from "./LeaveButton";
import { GAP } from "./metrics";
import { paletteStyles } from "./paletteStyles";
import { columnStyle, Scroller } from "./Scroller";
import { useTextScale } from "./textSize";
import { TitleBar } from "./TitleBar";

/** With less height than this, a pinned button and a keyboard would leave no room for a field. */
const PIN_FROM_HEIGHT = 480;

type PageProps = {
  title: string;
  leave?: "back" | "close";
  /** The main buttons, which stay in view above the keyboard. */
  actions?: ReactNode;
  /** Whenever this turns to something new, the page scrolls to its top, where that is shown. */
  news?: unknown;
  children: ReactNode;
};

/** A whole screen outside the tabs. */
export function Page({ title, leave, actions, news, children }: PageProps): ReactElement {
  const styles = useLook();
  const pinned = useWindowDimensions().height / useTextScale() >= PIN_FROM_HEIGHT;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (news) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [news]);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <Scroller ref={scroller}>
          <TitleBar
            title={title}
            before={leave === "back" && <LeaveButton way="back" />}
            after={leave === "close" && <LeaveButton way="close" />}
          />
          {children}
          {!pinned && actions}
        </Scroller>
        {pinned && actions && (
          <View style={styles.foot}>
            <View style={[columnStyle, styles.actions]}>{actions}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useLook = paletteStyles((palette) => ({
  fill: { flex: 1 },
  foot: { borderTopWidth: 1, borderTopColor: palette.hairline },
  actions: { gap: 8, paddingVertical: GAP },
}));
