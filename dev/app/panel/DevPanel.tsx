import { Sheet } from "@penderie/app/src/components/common/Sheet";
import { useSheet } from "@penderie/app/src/components/common/useSheet";
import { selectIsSignedIn, useAppSelector } from "@penderie/app/src/store";
import { colours, radii, space } from "@penderie/app/src/styles/tokens";
import { Pressable, StyleSheet, Text } from "react-native";
import { AccountTools } from "./AccountTools";
import { Inbox } from "./Inbox";
import { LockScreen } from "./LockScreen";
import { Logins } from "./Logins";
import { OtherApps } from "./OtherApps";
import { Switches } from "./Switches";

/** Folded, it is a tab inside the page's gutter, clear of every control. */
export const DevPanel = () => {
  const sheet = useSheet();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  return (
    <>
      <Pressable role="button" aria-label="Dev panel" onPress={() => sheet.open()} style={styles.tab}>
        <Text allowFontScaling={false} style={styles.tabLabel}>
          {"D\nE\nV"}
        </Text>
      </Pressable>
      <Sheet {...sheet.state} title="Dev panel">
        <Logins closeThen={sheet.closeThen} />
        {isSignedIn ? (
          <>
            <Switches />
            <AccountTools closeThen={sheet.closeThen} />
            <LockScreen closeThen={sheet.closeThen} />
          </>
        ) : (
          <Inbox />
        )}
        <OtherApps closeThen={sheet.closeThen} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    top: "42%",
    end: 0,
    width: space.gutter - 2,
    paddingVertical: space.m,
    borderTopStartRadius: radii.tag,
    borderBottomStartRadius: radii.tag,
    backgroundColor: colours.text,
  },
  tabLabel: { color: colours.page, fontSize: 9, lineHeight: 11, fontWeight: "700", textAlign: "center" },
});
