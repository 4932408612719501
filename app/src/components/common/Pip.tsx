import { View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";
import { colours } from "../../styles/tokens";
import { BLUSH, BODY, FACES, HOOK } from "./pipPaths";

export type PipMood = keyof typeof FACES;

type Props = { mood?: PipMood; size?: number };

export const Pip = ({ mood = "happy", size = 120 }: Props) => {
  const { eyes, lines } = FACES[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.8} viewBox="0 0 120 96">
        <G fill="none" stroke={colours.text} strokeLinecap="round" strokeLinejoin="round">
          <Path d={HOOK} strokeWidth={4.5} />
          <Path d={BODY} strokeWidth={4.5} fill={colours.accent} />
          <Circle cx={39} cy={73} r={4} fill={BLUSH} stroke="none" />
          <Circle cx={81} cy={73} r={4} fill={BLUSH} stroke="none" />
          {eyes ? <Path d={eyes} strokeWidth={6.5} /> : null}
          <Path d={lines} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
};
