import type { Category } from "@penderie/core";
import { describeSticker } from "../garment/describe";
import { type Box, boxAround, lengthOf, padBox, wholeOf } from "../geometry/box";
import { unionOf } from "../image/area";
import { areaOf, maskFrom, resizeMask } from "../image/mask";
import type { Models } from "../models/runtime";
import { liftOut } from "./edge";
import { findItems, gapBetween, type Item, reframe } from "./findItems";
import { frameAround } from "./frame";
import { lookAtHanger } from "./hanger";
import { type Photo, viewOf } from "./photo";
import { type Cut, type Scrutiny, segment } from "./segment";
import { trim } from "./sticker";
import { splitOutfit } from "./worn/splitOutfit";

/** A piece that the user can ask for. Only the one asked for is cut with care. */
type Choice = {
  box: Box;
  /** Left out when there is no other choice, since it is filed anyway. */
  category?: Category;
  /** The answer has a category when the piece was cut off a person. */
  cut(): Promise<Cut & { category?: Category }>;
};

/** An item whose box is under this share of the photo gets a second look, with this margin of its length. */
const CLOSER_LOOK = { share: 0.33, margin: 0.08 };

/** A chain fills less than `share` of its box and is faint, so the second look is this much readier to believe in it. */
const CHAIN = { share: 0.12, generosity: 4 };
/** The farther shoe of a pair is at least this large beside the nearer one. */
const TWIN_SHARE = 0.5;

const comesInPairs = (category?: Category): boolean => category === "shoes" || category === "accessory";

const join = (first: Item, second: Item): Item => {
  const box = boxAround(first.box, second.box);
  const [a, b] = [reframe(first, box), reframe(second, box)];
  const garment = unionOf(a.garment, resizeMask(b.garment, a.garment));
  return { ...first, box, garment, cover: unionOf(a.cover, resizeMask(b.cover, a.cover)) };
};

const liesOn = (item: Cut, other: Cut): boolean => {
  const under = resizeMask(reframe(other, item.box).garment, item.garment);
  const shared = areaOf(maskFrom(under, (index) => under.data[index] * item.garment.data[index]));
  return shared > Math.min(areaOf(item.garment), areaOf(other.garment)) / 3;
};

const lookCloser = async (models: Models, photo: Photo, item: Item, scrutiny: Scrutiny): Promise<Item> => {
  if (item.box.width * item.box.height > CLOSER_LOOK.share * photo.width * photo.height) return item;
  const frame = await frameAround(photo, item, padBox(item.box, CLOSER_LOOK.margin * lengthOf(item.box)));
  const isChain = areaOf(item.garment) < CHAIN.share * item.garment.data.length;
  const generosity = scrutiny.generosity * (isChain ? CHAIN.generosity : 1);
  const same = findItems(await segment(models, photo, frame, { ...scrutiny, generosity })).filter((found) =>
    liesOn(found, item),
  );
  return same.length > 0 ? same.reduce(join) : item;
};

const categoryOf = async (models: Models, photo: Photo, { box, garment }: Item): Promise<Category> => {
  const lifted = liftOut(await viewOf(photo, box, garment), garment);
  return (await describeSticker(models, trim(lifted) ?? lifted)).facts.category;
};

/** What can be cut from the photo, the likeliest wish first. The same photo and scrutiny give the same list. */
export const findChoices = async (models: Models, photo: Photo, scrutiny: Scrutiny): Promise<Choice[]> => {
  const items = findItems(await segment(models, photo, wholeOf(photo), scrutiny));
  const offer = (item: Item, category?: Category): Choice => ({
    box: item.box,
    category,
    cut: async () => {
      const close = await lookCloser(models, photo, item, scrutiny);
      const [worn] = close.isWorn ? await splitOutfit(models, photo, close) : [];
      return worn?.finish() ?? lookAtHanger(models, photo, close);
    },
  });

  const areClose = items.length === 2 && gapBetween(items[0].box, items[1].box) < lengthOf(items[0].box) / 2;
  // A pair is easier to recognise than either shoe, and takes one look instead of two.
  if (areClose && !items[0].isWorn && items[1].prominence > TWIN_SHARE * items[0].prominence) {
    const pair = items.reduce(join);
    if ((await categoryOf(models, photo, pair)) === "shoes") return [offer(pair)];
  }

  const outfit = items[0]?.isWorn ? await splitOutfit(models, photo, items[0]) : [];
  const choices = outfit.map((piece): Choice => ({
    box: piece.box,
    category: piece.category,
    cut: piece.finish,
  }));
  for (const item of items.filter((each) => !outfit.some((piece) => liesOn(piece, each)))) {
    choices.push(offer(item, items.length > 1 ? await categoryOf(models, photo, item) : undefined));
  }
  return areClose && choices.every(({ category }) => comesInPairs(category)) ? [offer(items.reduce(join))] : choices;
};
