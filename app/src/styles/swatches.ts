import type { ColourName } from "@penderie/core";

/** How each colour name is drawn, as stripes where there are several. */
export const SWATCHES: Record<ColourName, string[]> = {
  black: ["#1E1E1E"],
  grey: ["#7D7F83"],
  lightGrey: ["#CBCCCE"],
  white: ["#FFFFFF"],
  cream: ["#F5ECD5"],
  beige: ["#DCC7A5"],
  tan: ["#BF9258"],
  brown: ["#6B452B"],
  olive: ["#6B6F3C"],
  green: ["#3D8B4F"],
  teal: ["#23868A"],
  lightBlue: ["#A9CBEB"],
  blue: ["#3F73C8"],
  navy: ["#202E52"],
  purple: ["#7A4FA3"],
  pink: ["#F0A3BA"],
  red: ["#D03232"],
  burgundy: ["#741F32"],
  orange: ["#EB8130"],
  yellow: ["#F2D13F"],
  multicolour: ["#D03232", "#F2D13F", "#3D8B4F", "#3F73C8"],
  dark: ["#3A3B40"],
  pale: ["#ECE9E2"],
};
