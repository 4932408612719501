import fc from "fast-check";
import { expect, test } from "vitest";
import { recapOf, timesWorn } from "./recap";

const garments = {
  shirt: { id: "shirt", category: "top", colour: "white", style: "smart" },
  hoodie: { id: "hoodie", category: "top", colour: "blue", style: "sporty" },
  jeans: { id: "jeans", category: "bottom", colour: "blue", style: "casual" },
  dress: { id: "dress", category: "dress", colour: "red", style: "elegant" },
  heels: { id: "heels", category: "shoes", colour: "black", style: "elegant" },
};
const outfits = {
  office: { garmentIds: ["jeans", "shirt"] },
  sunday: { garmentIds: ["jeans", "hoodie"] },
  party: { garmentIds: ["heels", "dress"] },
  gone: { garmentIds: ["deleted"] },
};
const history = (...wears) => ({
  garments,
  outfits,
  wearLogs: wears.map(([outfitId, date], index) => ({ outfitId, date, createdAt: new Date(index).toISOString() })),
});

test("names what was worn most in that month", () => {
  const worn = history(
    ["office", "2027-01-01"],
    ["sunday", "2027-01-03"],
    ["party", "2027-01-31"],
    ["party", "2027-02-01"],
  );
  expect(recapOf("2027-01", worn)).toEqual({
    month: "2027-01",
    favGarmentId: "jeans",
    favGarmentWears: 2,
    favColour: "blue",
    favStyle: "casual",
  });
});

test("a tie goes to the most recent wear, then to the dress or top", () => {
  expect(recapOf("2027-01", history(["party", "2027-01-09"], ["sunday", "2027-01-02"]))).toMatchObject({
    favGarmentId: "dress",
    favColour: "red",
  });
  expect(recapOf("2027-01", history(["party", "2027-01-09"], ["office", "2027-01-09"])).favGarmentId).toBe("shirt");
});

test("there is none without a wear of a garment that remains", () => {
  expect(recapOf("2027-01", history())).toBeNull();
  expect(recapOf("2027-01", history(["gone", "2027-01-02"], ["unknown", "2027-01-02"]))).toBeNull();
});

test("no garment is worn more than the favourite, in whatever order the wears arrive", () => {
  const wear = fc.tuple(fc.constantFrom("office", "sunday", "party"), fc.constantFrom("2027-01-01", "2027-01-02"));
  const property = fc.property(fc.array(wear, { minLength: 1 }), (wears) => {
    const worn = history(...wears);
    const recap = recapOf("2027-01", worn);
    expect(timesWorn(recap.favGarmentId, worn)).toBe(
      Math.max(...Object.keys(garments).map((id) => timesWorn(id, worn))),
    );
    expect(recapOf("2027-01", { ...worn, wearLogs: worn.wearLogs.toReversed() })).toEqual(recap);
  });
  fc.assert(property, { seed: 8 });
});
