import type { ColourName, KindName, Pattern } from "../vocabulary";
import type { Translate } from "./translator";

/** The colour is null when it is in doubt. */
export type PieceName = { kind: KindName; colour: ColourName | null; pattern?: Pattern };

/**
 * "beige trench coat", as it stands inside a sentence. Each language joins the words by templates of its own
 * ("Trenchcoat in Beige"), so that a colour or a pattern never has to agree with a kind's gender.
 */
export const pieceName = (t: Translate, { kind, colour, pattern = "plain" }: PieceName): string => {
  const noun = t(`kinds.${kind}`);
  const piece = colour ? t("pieceName", { colour: t(`colours.${colour}`), kind: noun }) : noun;
  return pattern === "plain" ? piece : t(`patterns.${pattern}`, { piece });
};
