import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { sizes, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SwitchMark } from "./SwitchMark";
import { Tappable } from "./Tappable";

type Props = {
  label: string;
  onPress: () => void;
  value?: string;
  /** Drawn before the value: a swatch, a gauge or a spinner. */
  adornment?: ReactNode;
  /** Makes the row a switch. */
  isOn?: boolean;
  isDanger?: boolean;
};

export const ListRow = ({ label, onPress, value, adornment, isOn, isDanger }: Props) => {
  const isSwitch = isOn !== undefined;
  return (
    <View>
      <Tappable
        role={isSwitch ? "switch" : "button"}
        aria-checked={isOn}
        label={value ? `${label}, ${value}` : label}
        onPress={() => onPress()}
        style={styles.row}
      >
        <AppText weight="medium" colour={isDanger ? "danger" : "text"} style={styles.label}>
          {label}
        </AppText>
        {adornment}
        {value ? (
          <AppText colour="textSecondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {isSwitch && <SwitchMark isOn={isOn} />}
        {!isSwitch && !isDanger && <Icon name="chevron-right" size={20} colour="textSecondary" />}
      </Tappable>
      {!isDanger && <Divider />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: "row", alignItems: "center", gap: space.s, paddingVertical: space.xs },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: "55%", flexShrink: 0 },
});
