import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Pip, type PipMood } from "./Pip";

type Props = {
  title: string;
  message?: string;
  mood?: PipMood;
  /** Buttons for what to do next. */
  children?: ReactNode;
};

/** Fills a screen that is empty, has failed or is offline. */
export const EmptyState = ({ title, message, mood, children }: Props) => (
  <View style={styles.state}>
    <Pip mood={mood} size={132} />
    <AppText role="heading" variant="heading" isCentred>
      {title}
    </AppText>
    {message ? (
      <AppText colour="textSecondary" isCentred>
        {message}
      </AppText>
    ) : null}
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: space.m,
    padding: space.xl,
  },
  actions: { alignSelf: "stretch", gap: space.s, marginTop: space.xs },
});
