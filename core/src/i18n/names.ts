import type { Colour, KindName } from "../vocabulary";
import type { Translate } from "./translator";

/**
 * "beige trench coat", as it stands inside a sentence. Each language joins the two words by a template of its own
 * ("Trenchcoat in Beige"), so that a colour never has to agree with a kind's gender.
 */
export const pieceName = (t: Translate, { colour, kind }: { colour: Colour; kind: KindName }): string =>
  t("pieceName", { colour: t(`colours.${colour}`), kind: t(`kinds.${kind}`) });
