import { aGarment, feed } from "../../../test/records";
import { startStore } from "../../../test/startStore";
import { selectWornPieces } from "../selectors/fittingRoom";
import { dressSwitched, lockToggled, outfitLoaded, pieceChosen } from "../slices/fittingRoom";
import { rollDice, togglePiece } from "./fittingRoom";
import { deleteGarments } from "./garments";

const CATEGORIES = {
  shirt: "top",
  tee: "top",
  jeans: "bottom",
  dress: "dress",
  boots: "shoes",
  coat: "outer",
  bag: "accessory",
  belt: "accessory",
};
const garments = Object.entries(CATEGORIES).map(([id, category], age) =>
  aGarment({ id, category, createdAt: new Date(9 - age).toISOString() }),
);
const { tee, dress, boots, coat, bag, belt } = Object.fromEntries(garments.map((garment) => [garment.id, garment]));

const wornAfter = async (...actions) => {
  const store = await startStore();
  for (const action of [feed({ garments }), ...actions]) store.dispatch(action);
  return selectWornPieces(store.getState()).map(({ id }) => id);
};

test("it opens on the newest top, bottom and shoes", async () => {
  expect(await wornAfter()).toEqual(["shirt", "jeans", "boots"]);
});

test("a dress hides the top and bottom, which come back as they were", async () => {
  expect(await wornAfter(pieceChosen(tee), pieceChosen(dress))).toEqual(["dress", "boots"]);
  expect(await wornAfter(pieceChosen(tee), pieceChosen(dress), dressSwitched(false))).toEqual([
    "tee",
    "jeans",
    "boots",
  ]);
});

test("accessories add up, and a second tap takes a piece off", async () => {
  expect(await wornAfter(togglePiece(bag), togglePiece(belt), togglePiece(boots))).toEqual([
    "shirt",
    "jeans",
    "bag",
    "belt",
  ]);
  expect(await wornAfter(togglePiece(bag), togglePiece(belt), togglePiece(bag))).toEqual([
    "shirt",
    "jeans",
    "boots",
    "belt",
  ]);
});

test("a loaded outfit leaves the rows that it lacks empty", async () => {
  expect(await wornAfter(outfitLoaded({ pieces: [tee, coat], origin: "recreate" }))).toEqual(["coat", "tee"]);
});

test("a deleted piece gives way to another", async () => {
  expect(await wornAfter(pieceChosen(tee), pieceChosen(coat), deleteGarments(["tee", "coat"]))).toEqual([
    "shirt",
    "jeans",
    "boots",
  ]);
});

test("the dice keeps locked rows, full or empty", async () => {
  const locks = [pieceChosen(tee), lockToggled("top"), lockToggled("accessory")];
  expect(await wornAfter(...locks, rollDice({ warmth: 2, outerReason: "rain" }))).toEqual([
    "coat",
    "tee",
    "jeans",
    "boots",
  ]);
});
