import { View } from "react-native";
import { Ellipse, G, Path, Svg } from "react-native-svg";
import { colours } from "../../styles/tokens";
import type { Size } from "../../utils/geometry";

/** Paths in a 180 × 280 box whose middle is x = 0. Those of one side are mirrored for the other. */
const VIEWFINDER = "M62 3h14q10 0 10 10v14M62 277h14q10 0 10 -10v-14";
const ARM = "M23 84l8 26l11 31q-2 5 0 10q3 7 6 6q4 -2 3 -9l-3 -9l-7 -32l-6 -27z";
const SHOE = "M8 250l-1 11q0 3 4 3h12q4 -1 1 -5l-7 -9z";
const NECK = "M-5 42v18h10v-18z";
const TROUSERS = "M-20 126Q-24 140 -23 156L-20 198L-18 252H-7L-4 198L0 154L4 198L7 252H18L20 198L23 156Q24 140 20 126z";
const SHIRT =
  "M-7 54q7 8 14 0l16 6q5 2 7 7l7 16l-13 6l-4 -9l-2 28l3 22q-21 6 -42 0l3 -22l-2 -28l-4 9l-13 -6l7 -16q2 -5 7 -7z";
const HAIR = "M-12 33q-3 -17 12 -17t12 17q-3 -4 -5 -9q-8 6 -19 9z";
const FACE = "M-4.5 35v0.5M4.5 35v0.5M-3 41q3 2.5 6 0";

/** How to stand, drawn in Pip's line. */
export const PoseGuide = (size: Size) => (
  <View aria-hidden>
    <Svg {...size} viewBox="-90 0 180 280">
      <Ellipse cy={264} rx={44} ry={5} fill={colours.line} />
      <G stroke={colours.text} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill={colours.page}>
        {[1, -1].map((side) => (
          <G key={side} transform={`scale(${side} 1)`}>
            <Path d={VIEWFINDER} fill="none" stroke={colours.disabled} strokeWidth={3} />
            <Path d={ARM} />
            <Path d={SHOE} />
          </G>
        ))}
        <Path d={NECK} />
        <Path d={TROUSERS} fill={colours.textSecondary} />
        <Path d={SHIRT} fill={colours.accent} />
        <Ellipse cy={34} rx={12} ry={14} />
        <Path d={HAIR} fill={colours.text} />
        <Path d={FACE} fill="none" />
      </G>
    </Svg>
  </View>
);
