import { LIMITS, tagSchema } from "@penderie/core";

/**
 * Adds what was typed, which may be several tags with commas between, and takes the spelling of a tag that the
 * wardrobe already knows. Null when that would pass a limit.
 */
export const withTypedTags = (tags: string[], typed: string, known: string[]): string[] | null => {
  const typedTags = typed
    .split(/[,，、،]/)
    .map((tag) => tag.normalize().trim())
    .filter(Boolean);
  const spellings = [...known, ...typedTags];
  const added = typedTags.map((tag) => spellings.find((other) => other.toLowerCase() === tag.toLowerCase()));
  return (
    tagSchema
      .array()
      .max(LIMITS.tagsPerGarment)
      .safeParse([...new Set([...tags, ...added])]).data ?? null
  );
};
