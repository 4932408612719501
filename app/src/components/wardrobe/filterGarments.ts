import type { Colour, Garment, Translate } from "@penderie/core";

export type Filter = { query: string; colours: Colour[]; tags: string[] };

export const NO_FILTER: Filter = { query: "", colours: [], tags: [] };

/** Drops what people leave out when they type: case, accents and hyphens. */
const fold = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f-]/g, "");

/** Keeps the garments that have every word of the query, any of the colours and all of the tags. */
export const filterGarments = (garments: Garment[], { query, colours, tags }: Filter, t: Translate): Garment[] => {
  const words = fold(query).split(/\s+/).filter(Boolean);

  // A large wardrobe repeats the same few names.
  const names = new Map<string, string>();
  const wordsOf = ({ kind, colour, category, style, tags }: Garment) => {
    const keys = [`kinds.${kind}`, `colours.${colour}`, `categories.${category}`, `styles.${style}`] as const;
    for (const key of keys) if (!names.has(key)) names.set(key, fold(t(key)));
    return [...keys.map((key) => names.get(key)), ...tags.map(fold)].join(" ");
  };

  return garments.filter(
    (garment) =>
      (colours.length === 0 || colours.includes(garment.colour)) &&
      tags.every((tag) => garment.tags.includes(tag)) &&
      words.every((word) => wordsOf(garment).includes(word)),
  );
};
