import { expect, test } from "vitest";
import { z } from "zod";
import { dailyOutfitId, outfitOfTheDay, recentOutfits } from "./outfitOfTheDay";

const userId = "7b0c1f0e-52a4-4d0b-9a55-0c9d1e2f3a4b";
const garments = ["top1", "top2", "top3", "top4", "bottom1", "shoes1"].map((id) => ({
  id,
  category: id.slice(0, -1),
  warmth: 3,
}));
const morning = { userId, day: "2027-04-08", lat: 49, weather: null, garments, outfits: [], wearLogs: [] };

test("its id is a UUID of one user and one day", () => {
  const id = dailyOutfitId(userId, "2027-01-08");
  expect(z.uuid().parse(id)).toBe(id);
  expect(dailyOutfitId(userId, "2027-01-09")).not.toBe(id);
  expect(dailyOutfitId(userId.replace("7b", "8c"), "2027-01-08")).not.toBe(id);
});

test("four mornings in a row use four different tops", () => {
  const outfits = [];
  for (const day of ["2027-03-30", "2027-03-31", "2027-04-01", "2027-04-02"]) {
    outfits.push({ ...outfitOfTheDay({ ...morning, day, outfits }), dailyDate: day });
  }
  expect(outfits.map(({ garmentIds }) => garmentIds[0]).sort()).toEqual(["top1", "top2", "top3", "top4"]);
});

test("only wears of the three days before count as recent", () => {
  const days = ["2027-04-04", "2027-04-05", "2027-04-07", "2027-04-08"];
  const outfits = days.map((day) => ({ id: day, garmentIds: [day], dailyDate: null }));
  const wearLogs = days.map((day) => ({ outfitId: day, date: day }));
  expect(recentOutfits({ day: "2027-04-08", outfits, wearLogs })).toEqual([["2027-04-05"], ["2027-04-07"]]);
});

test("a wardrobe without shoes gets none", () => {
  expect(outfitOfTheDay({ ...morning, garments: garments.slice(0, -1) })).toBeNull();
});
