import { LIMITS } from "@penderie/core";
import { withTypedTags } from "./withTypedTags";

test.each([
  [" wool , ,gift，冬 ", ["work", "wool", "gift", "冬"]],
  ["WORK", ["work"]],
  ["Gift, gift", ["work", "Gift"]],
  ["e\u0301te\u0301", ["work", "Été"]],
])("typing %j leaves the tags %j", (typed, tags) => {
  expect(withTypedTags(["work"], typed, ["work", "Été"])).toEqual(tags);
});

test("one tag too many is refused", () => {
  const full = Array.from({ length: LIMITS.tagsPerGarment }, (_, index) => `tag ${index}`);
  expect(withTypedTags(full, "tag 3", [])).toEqual(full);
  expect(withTypedTags(full, "another", [])).toBeNull();
});
