const OPEN_EYES = "M49 63v1.5M71 63v1.5";

/** Paths in a 120 × 96 box. */
export const FACES = {
  happy: { eyes: OPEN_EYES, lines: "M53.5 72q6.5 6.5 13 0" },
  delighted: { eyes: "", lines: "M44.5 65q4.5 -7 9 0M66.5 65q4.5 -7 9 0M53 71q7 11 14 0z" },
  thinking: { eyes: "M52 61v1.5M73 61v1.5", lines: "M56 75l10 -2" },
  sorry: { eyes: "M49 65v1.5M71 65v1.5", lines: "M54 77q6 -5.5 12 0M45 59.5l7 -2.5M75 59.5l-7 -2.5" },
  asleep: { eyes: "", lines: "M44.5 64q4.5 5 9 0M66.5 64q4.5 5 9 0M57 75q3 2 6 0M88 26h10l-10 12h10M103 12h7l-7 8h7" },
};

export const HOOK = "M49.5 15.5a10.5 10.5 0 1 1 16 9c-3.6 2.2 -5.5 4.5 -5.5 8.5v5";
export const BODY = "M56 39.5q4 -2.8 8 0l48 35c6 4.5 4 14.5 -4.5 14.5h-95c-8.5 0 -10.5 -10 -4.5 -14.5z";
export const BLUSH = "#F0A04B";
