import { isBracelet, putOnBracelet } from "./hands/bracelet";
import { findEarring, hangEarrings } from "./head/earrings";
import { putOnNecklace } from "./neck/necklace";
import type { PutOn } from "./prop";

/** Bracelets and earrings are filed with the necklaces, so a piece's shape says where it goes. */
export const putOnJewellery: PutOn = (prop, scene, outfit) => {
  const earring = findEarring(prop.mask);
  if (earring) return hangEarrings(prop, earring, scene);
  return (isBracelet(prop.mask) ? putOnBracelet : putOnNecklace)(prop, scene, outfit);
};
