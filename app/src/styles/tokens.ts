export const colours = {
  /** For fills only: yellow text is unreadable on the page. */
  accent: "#F4C753",
  accentSoft: "#FFE9B1",
  page: "#FCFAF7",
  tile: "#F2F0E8",
  field: "#FFFFFF",
  text: "#1E1E1E",
  textSecondary: "#625845",
  disabled: "#A39E9E",
  line: "#E0E0E0",
  danger: "#C62400",
  dangerSoft: "#FBE9E3",
  success: "#2E6B34",
  successSoft: "#E3F0DC",
  scrim: "rgba(30, 30, 30, 0.45)",
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, gutter: 16 } as const;

export const radii = { tag: 10, card: 12, pill: 20, sheet: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  header: 56,
  iconCircle: 48,
  selectedBorder: 2,
  readableWidth: 560,
  wideScreen: 768,
} as const;

export const shadows = { floating: "0 4px 14px rgba(30, 30, 30, 0.18)" } as const;

/** Milliseconds. */
export const durations = { pressIn: 130, pressOut: 260, quick: 200, calm: 320 } as const;
